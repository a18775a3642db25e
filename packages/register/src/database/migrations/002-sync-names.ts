/** The sync state's `mark` becomes its `checkpoint`, and a queued photo names its record's type as well as its id. */
export const SYNC_NAMES = `
  UPDATE setting SET value = json_remove(json_set(value, '$.checkpoint', value->'mark'), '$.mark') WHERE name = 'sync';
  UPDATE photo_queue SET owner = 'inspection/' || owner
`;
