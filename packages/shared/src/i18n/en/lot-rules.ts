export const lotRules = {
  andMore: '{{tags}} and {{count}} more',
  'mixed-zones': 'A lot cannot have mixed zones: {{found}}.',
  'mixed-environments': 'A lot cannot have mixed environments: {{found}}.',
  'mixed-protection': 'A lot cannot have mixed protection concepts: {{found}}.',
  'mixed-sites': 'A lot stays on one site. On another site: {{tags}}.',
  'high-band': 'Equipment in the High risk band cannot be sampled: {{tags}}.',
  movable: 'Movable equipment cannot be sampled: {{tags}}.',
  unrated: 'Equipment whose protection concept or EPL is not known cannot be sampled: {{tags}}.',
  warnings: {
    title: 'Save this lot?',
    confirm: 'Save',
    'inherits-hold':
      'A failure holds some of these members at 100%, and that hold follows them. This lot goes to 100% until it has had two clean cycles.',
    'raises-percent':
      'Raising the sample to {{percent}}% cannot be undone until the lot has had two clean cycles at {{percent}}%.',
    'makes-overdue_one': 'With this interval, {{count}} member becomes overdue at once.',
    'makes-overdue_other': 'With this interval, {{count}} members become overdue at once.',
  },
  'cycle-open': 'The members of {{lot}} cannot change while its cycle is open. Finish or cancel the cycle first.',
  'below-floor': 'A sample is never less than 20%.',
  'nothing-due': 'No member is overdue or due in 30 days. The next falls due on {{day}}.',
  noMembers: 'This lot has no active members to sample.',
  lowering: {
    newLot: 'Until its first cycle, this lot may be set anywhere from 20% to 100%.',
    atFloor: 'This lot is at 20%, the lowest that is allowed.',
    needsCycles: 'Lowering needs two clean cycles in a row at {{percent}}%. So far: {{clean}}.',
    inherited:
      'A failure holds some of this lot’s members at 100%, so the lot is held there too. Lowering needs two clean cycles in a row. So far: {{clean}}.',
    highFault: 'Lowering has to wait until no member has an open high-severity fault.',
    earned: 'The last two cycles were clean at {{percent}}%, so the percentage may be lowered, to no less than 20%.',
  },
} as const;
