export const records = {
  site: { kind_one: 'Site', kind_other: 'Sites', title: 'Site {{name}}' },
  area: { kind_one: 'Area', kind_other: 'Areas', title: 'Area {{name}}' },
  equipment: { kind_one: 'Equipment', kind_other: 'Equipment', title: 'Equipment {{name}}' },
  customField: { kind_one: 'Custom field', kind_other: 'Custom fields', title: 'Custom field {{name}}' },
  lot: { kind_one: 'Lot', kind_other: 'Lots', title: 'Lot {{name}}' },
  cycle: { kind_one: 'Sample', kind_other: 'Samples', title: 'Sample of {{name}}' },
  checklist: { kind_one: 'Checklist', kind_other: 'Checklists', title: 'Checklist wording' },
  inspection: { kind_one: 'Inspection', kind_other: 'Inspections', title: 'Inspection of {{name}}' },
  fault: { kind_one: 'Fault', kind_other: 'Faults', title: 'Fault on {{name}}' },
  revision: { kind_one: 'Edit', kind_other: 'Edits', title: 'Edit history of {{name}}' },
  conflict: { kind_one: 'Conflict', kind_other: 'Conflicts', title: 'Conflict over {{name}}' },
} as const;
