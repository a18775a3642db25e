export const crash = {
  title: 'Something went wrong',
  message: 'This screen could not be shown. Everything that you had saved is still on this device.',
  home: 'Back to Home',
} as const;
