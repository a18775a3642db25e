export const settings = {
  title: 'Settings',
  mode: 'Mode',
  modeHints: {
    evaluation: 'Sample data for trying the app. To keep a real register, use App Reset and choose another mode.',
    single: 'This device holds the only copy of the register, so save a backup often.',
    sync: 'Shared through {{backendUrl}}',
  },
  name: 'Your name',
  nameHint: 'Recorded on the inspections and edits that you make from now on',
  noName: 'Not set, so edits are recorded with no name',
  signedInAs: 'Signed in as',
  tutorial: 'Tutorial',
  tutorialHint: 'Take the tour of the app',
  links: {
    Sync: { title: 'Sync', hint: 'Waiting changes, conflicts and duplicates' },
    ChangePin: { title: 'Change PIN', hint: 'Asked for at launch and after time away' },
    Reports: { title: 'Reports', hint: 'Overdue equipment and inspections done' },
    Import: { title: 'Import', hint: 'Load equipment from a spreadsheet' },
    Backup: { title: 'Backup and restore', hint: 'The whole register in one file' },
    AppReset: { title: 'App Reset', hint: 'Erase the app’s data and change mode' },
  },
  version: 'Version {{version}}',
} as const;
