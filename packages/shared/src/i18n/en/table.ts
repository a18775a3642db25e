export const table = {
  columns: 'Columns',
  columnsShown: 'Columns to show on this device',
  usualColumns: 'Reset to default',
  done: 'Done',
  select: 'Select {{name}}',
  selectAll: 'Select all that match',
  sort: {
    none: 'Sort by {{label}}',
    ascending: '{{label}}, sorted ascending',
    descending: '{{label}}, sorted descending',
  },
} as const;
