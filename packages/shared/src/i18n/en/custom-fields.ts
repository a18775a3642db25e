export const customFields = {
  title: 'Custom fields',
  options_one: '{{count}} option',
  options_other: '{{count}} options',
  add: 'Add field',
  new: 'New custom field',
  edit: 'Edit custom field',
  saved: 'Custom field saved',
  kind: { text: 'Text', number: 'Number', date: 'Date', choice: 'Choice' },
  kindHint: 'Changing the kind keeps the values that items already have.',
  optionsHint: 'One on each line. An item keeps its value if you take that option away.',
  noOptions: 'Give at least one option.',
  empty: {
    title: 'No custom fields yet',
    message:
      'Add one for anything else that you record, such as a loop sheet. An import adds one for each extra column.',
  },
  delete: 'Delete field',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'It is no longer shown or exported. Items keep their values, which return if you add the field again.',
  deleted: '{{name}} deleted',
} as const;
