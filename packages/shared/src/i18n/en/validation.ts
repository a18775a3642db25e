export const validation = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  chooseConcept: 'Choose at least one protection concept.',
  tooLong: 'Use {{max}} characters or fewer.',
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
  day: 'Enter a real date, as year-month-day.',
  uid: 'A tag UID is 16 hexadecimal characters and starts with E0.',
  tooManyMembers: 'A lot holds at most {{max}} items.',
} as const;
