export const schedule = {
  due: '{{grade}}, due {{day}}: {{reason}}.',
  deepened: 'It is Detailed because the Detailed deadline is {{day}}.',
  reason: {
    'first-detailed': 'equipment needs a Detailed inspection when it is installed, and none is recorded',
    'detailed-deadline': 'three intervals of {{interval}} after the Detailed of {{since}}',
    routine: '{{interval}} after the {{grade}} of {{since}}',
    cover: '{{interval}} after the clean sample of {{since}}, which covers it',
    pick: 'picked for the sample of {{since}}, which allows 30 days',
    recall: 'recalled because a {{grade}} inspection in its lot failed on {{since}}',
    imported: 'the file that it was imported from on {{since}} gave this date',
    'high-fault': 'it stays due while a high-severity fault is open',
  },
  notYetInstalled: 'Not yet installed',
  farInstallation: 'An installation date cannot be more than 12 months ahead. Check the year.',
  notCorrectable: 'Only a past inspection that has not been voided can be corrected.',
  lastDetailedCorrected: 'The date of the last Detailed was corrected.',
  installation: {
    kind_one: 'Replaced or moved unit',
    kind_other: 'Replaced or moved units',
    title: 'Installation of {{name}}',
  },
  missedVisit: { kind_one: 'Missed visit', kind_other: 'Missed visits', title: 'Could not inspect {{name}}' },
} as const;
