export const reset = {
  title: 'App Reset',
  erasing: 'Erasing this device’s data…',
  stillThere: 'Still on this device: {{name}}.',
  stores: {
    database: 'the register',
    photos: 'photos',
    files: 'exported and imported files',
    secrets: 'the PIN or sign-in',
    caches: 'caches',
    flags: 'settings',
  },
} as const;
