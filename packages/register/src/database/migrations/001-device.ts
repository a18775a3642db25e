/** What belongs to this device alone. */
export const DEVICE_TABLES = `
  CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE draft (equipmentId TEXT PRIMARY KEY, doc TEXT NOT NULL);
`;
