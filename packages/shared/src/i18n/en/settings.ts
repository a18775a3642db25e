export const settings = {
  name: 'Your name',
  nameHint: 'Recorded on your inspections and edits',
} as const;
