export const modes = {
  names: { evaluation: 'Evaluation', single: 'Single Device with Login', sync: 'Synchronised' },
  summaries: {
    evaluation: 'Try the app on a sample plant, with a tutorial. No account needed.',
    single: 'Keep your own register on this device only, behind a PIN. No account needed.',
    sync: 'Share one register between phones and desktops. Needs a Microsoft account.',
  },
  choose: 'Choose how to use the app',
  changeLater: 'Every mode works offline. To change mode later, use App Reset in Settings.',
  backToSelect: 'Back to Mode Select',
  setUpFailed: 'Set-up did not finish, and nothing was kept',
  upgrading: {
    title: 'Updating the register',
    why: 'This version works out due dates by newer rules. No record changes. If the app is closed now, this starts again at the next launch.',
    progress: 'Working out due dates',
  },
  settingUp: {
    evaluation: 'Loading the sample plant…',
    single: 'Creating your register…',
    sync: 'Creating your register…',
  },
  evaluationMarker: 'Evaluation · sample data, not a real register',
  otherTab: {
    title: 'Already open in another tab',
    body: 'The register can be open in only one tab or window at a time. Carry on there, or close it and this one will open by itself.',
  },
  blocked: {
    'newer-database': {
      title: 'Update the app',
      body: 'A newer version of the app saved this register. It has been left untouched, and opens as usual after the update.',
    },
    'insecure-address': {
      title: 'Open the app at a secure address',
      body: 'Browsers allow the storage that this app needs only at an address that starts with https://, or on localhost. Ask whoever runs the server for its https:// address.',
    },
    'cannot-open': {
      title: 'The register could not be opened',
      body: 'Nothing was erased. Check that the device has free space, then try again.',
    },
    'pin-lost': {
      title: 'The PIN is missing from this device',
      body: 'The register is still here. This happens when a phone is restored or replaced. Your recovery code lets you set a new PIN.',
    },
    'wipe-failed': {
      title: 'App Reset has not finished',
      body: 'Some data could not be erased. No mode can start until it is gone. The reset also carries on at the next launch.',
    },
  },
  update: {
    browser:
      'Connect to the network and press Try again. If this page stays, ask whoever runs the server to update it. Do not clear this site’s data, which would erase the register.',
    phone: 'Install the latest version over this one. Do not uninstall first, which would erase the register.',
  },
  lastResort: 'Still cannot open it?',
  cause: 'Cause',
  flagsLost: 'There is a register on this device, but the record of its mode is gone.',
} as const;
