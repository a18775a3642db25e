export const validation = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  chooseConcept: 'Choose at least one protection concept.',
  tooLong: 'Use {{max}} characters or fewer.',
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
  number: 'Enter a number, such as 12 or -0.5.',
  numberBetween: 'Enter a number from {{min}} to {{max}}.',
  ambientOrder: 'The highest ambient cannot be below the lowest.',
  tooManyOptions: 'A choice has at most {{max}} options.',
  day: 'Enter a real date, as year-month-day.',
  uid: 'A tag UID is 16 hexadecimal characters and starts with E0.',
  tooManyMembers: 'A lot holds at most {{max}} items.',
} as const;
