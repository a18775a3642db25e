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
    'high-fault': 'it stays due while a high-severity fault is open',
  },
} as const;
