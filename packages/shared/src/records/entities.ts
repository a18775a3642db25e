/** The record types. Each has a description in `RECORD_TYPES`, and a table of this name on every device. */
export const ENTITIES = [
  'site',
  'area',
  'equipment',
  'lot',
  'cycle',
  'checklist',
  'inspection',
  'fault',
  'revision',
  'conflict',
  'customField',
  'faultEvent',
  'installation',
  'missedVisit',
  'siteCheck',
  'workPack',
  'deferral',
] as const;
export type Entity = (typeof ENTITIES)[number];
