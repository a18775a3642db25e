export const lotRules = {
  andMore: '{{tags}} and {{count}} more',
  'mixed-zones': 'A lot cannot have mixed zones: {{found}}.',
  'mixed-environments': 'A lot cannot have mixed environments: {{found}}.',
  'mixed-protection': 'A lot cannot have mixed protection concepts: {{found}}.',
  'mixed-sites': 'A lot stays on one site. On another site: {{tags}}.',
  'high-band': 'Equipment in the High risk band cannot be sampled: {{tags}}.',
  'cycle-open': 'The members of {{lot}} cannot change while its cycle is open. Finish or cancel the cycle first.',
  'below-floor': 'A sample is never less than 20%.',
  'nothing-due': 'No member is overdue or due in 30 days. The next falls due on {{day}}.',
  noMembers: 'This lot has no active members to sample.',
  lowering: {
    newLot: 'Until its first cycle, this lot may be set anywhere from 20% to 100%.',
    atFloor: 'This lot is at 20%, the lowest that is allowed.',
    needsCycles: 'Lowering needs two clean cycles in a row at {{percent}}%. So far: {{clean}}.',
    inherited:
      'This lot takes members from one that a failure holds at 100%, so it starts there too. Lowering needs two clean cycles in a row. So far: {{clean}}.',
    highFault: 'Lowering has to wait until no member has an open high-severity fault.',
    earned: 'The last two cycles were clean at {{percent}}%, so the percentage may be lowered, to no less than 20%.',
  },
} as const;
