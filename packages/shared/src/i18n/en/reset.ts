export const reset = {
  title: 'App Reset',
  typeWord: 'Type {{word}} to confirm',
  inCapitals: 'In capital letters. This cannot be undone.',
  confirm: 'Erase and reset',
  closed: {
    forgottenPin: 'A PIN cannot be recovered. The only way on is to erase the register and start again.',
    blocked: 'Reset only if there is no other way to open this register.',
    title: 'Everything on this device will be erased',
    body: 'That is all equipment, inspections, faults, photos and unsent changes, with the PIN or sign-in. A backup that you saved earlier can be restored afterwards.',
  },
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
