export const login = {
  title: 'Sign in',
  subtitle: 'Share one register between your team’s phones and computers.',
  backendUrl: 'Backend URL',
  backendUrlHint: 'Your administrator has this address.',
  signIn: 'Sign in with Microsoft',
  failed: 'Not signed in',
  microsoftRefused: 'Microsoft did not complete the sign-in: {{reason}}',
  microsoftUnreachable: 'Microsoft could not be reached. Check the connection, then try again.',
  sendToAdministrator: 'Send this to your administrator:',
  account: '{{name}}\nAccount id: {{accountId}}\nTenant id: {{tenantId}}',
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
