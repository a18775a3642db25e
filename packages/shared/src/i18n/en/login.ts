export const login = {
  title: 'Sign in',
  subtitle: 'Share one register between your team’s phones and computers.',
  backendUrl: 'Backend URL',
  backendUrlHint: 'Your administrator has this address.',
  signIn: 'Sign in with Microsoft',
  failed: 'Not signed in',
  checkAddress: 'Check the connection and the backend URL, then try again.',
  microsoftRefused: 'Microsoft did not complete the sign-in: {{reason}}',
  microsoftUnreachable: 'Microsoft could not be reached. Check the connection, then try again.',
  sendToAdministrator: 'Send this to your administrator:',
  account: '{{name}}\nAccount id: {{accountId}}\nTenant id: {{tenantId}}',
  refusal: {
    ask: 'Did Microsoft show an error?',
    consent: {
      sign: '“Need admin approval”, AADSTS65001 or AADSTS90094',
      advice:
        'The app lacks consent. An Entra administrator opens the app registration’s API permissions, and chooses Grant admin consent.',
    },
    assignment: {
      sign: 'AADSTS50105',
      advice:
        'This account is not assigned to the app. An Entra administrator gives it a role under Enterprise applications, Users and groups. A group inside an assigned group does not count.',
    },
    redirect: {
      sign: '“Redirect URI does not match”, AADSTS50011',
      advice:
        'The app registration must list the redirect address {{redirectUri}} under Authentication: as a Single-page application for browsers, or under Mobile and desktop applications for phones.',
    },
    conditionalAccess: {
      sign: '“You can’t get there from here”, or AADSTS53000 to AADSTS53003',
      advice:
        'A Conditional Access policy blocked the sign-in. Entra’s sign-in log names the policy. This app cannot meet one that demands an approved app or app protection, so an administrator must exclude it from that.',
    },
  },
  signOut: {
    action: 'Sign out',
    hint: 'Close the register until someone signs in',
    title: 'Sign out?',
    message:
      'The register stays on this device, closed until someone signs in. Signing in needs a connection, so do not sign out before working where there is none.',
    offline: 'The backend cannot be reached from here now.',
    unsent_one: '{{count}} unsent change or photo is kept, to be sent after the next sign-in.',
    unsent_other: '{{count}} unsent changes and photos are kept, to be sent after the next sign-in.',
  },
  signedOut: {
    title: 'Signed out',
    message: 'The register and any unsent work are kept on this device. Sign in to open it, which needs a connection.',
  },
  revoked: {
    headline: 'Your access was revoked. Sync has stopped.',
    detail:
      'Unsent work stays on this device. It is sent once your access is restored, or once an Engineer signs in here and approves it.',
  },
  setUp: {
    title: 'Set up backend',
    hint: 'Is the backend new? An Admin sets it up once. Everyone else only signs in.',
    step: {
      'sign-in': '1. Check the sign-in',
      schema: '2. Create the database schema',
      connection: '3. Check the connection string',
    },
    state: { done: 'Done', running: 'Working…', failed: 'Failed', waiting: 'Not started' },
    failed: 'Step {{number}} failed',
    done: 'The backend is ready',
  },
} as const;
