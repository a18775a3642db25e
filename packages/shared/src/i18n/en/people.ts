export const people = {
  title: 'People',
  hint: 'Roles, devices and last sync. Revoke access.',
  about:
    'Everyone who has signed in. Roles are given in Microsoft Entra, and apply from a person’s next sign-in, within 7 days. Revoking applies at once.',
  search: 'Search by name or role',
  refresh: 'Refresh',
  you: '{{name}} (you)',
  noRole: 'No role known',
  revoked: 'Revoked',
  signedIn: 'Signed in',
  signedOut: 'Signed out',
  noDevices: 'No recent device',
  unnamedDevice: 'Another program, or an older app',
  deviceKind: { android: 'Android', ios: 'iOS', web: 'Browser' },
  column: { name: 'Name', role: 'Role', devices: 'Devices', lastSync: 'Last sync', access: 'Access' },
  noMatch: { title: 'Nobody matches', message: 'A person is listed once they have signed in.' },
  otherMode: 'This mode has no accounts',
  failed: 'The backend did not confirm the change',
  revoke: {
    action: 'Revoke',
    title: 'Revoke {{name}}?',
    message:
      'Their devices stop syncing at once, and they cannot sign in again until you restore them. The copy of the register on their devices, and any unsent work, stays there.',
    done: '{{name}} is revoked',
  },
  restore: {
    action: 'Restore',
    title: 'Restore {{name}}?',
    message: 'They can sign in again. Their earlier sign-ins stay ended, so a lost device still cannot sync.',
    done: '{{name}} can sign in again',
  },
} as const;
