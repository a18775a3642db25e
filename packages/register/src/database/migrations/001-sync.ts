export const SYNC_TABLES = `
  -- An entry stays until the backend has it. A record is pending while its version is here.
  CREATE TABLE change_log (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    version TEXT NOT NULL,
    resentId TEXT, -- set when the entry only sends this stored record again
    reason TEXT, -- set while it is rejected
    entry TEXT NOT NULL
  );
  CREATE INDEX change_log_by_version ON change_log (version, resentId);
  CREATE INDEX change_log_rejected ON change_log (seq) WHERE reason IS NOT NULL;

  -- The backend's versions of pending records, kept in case the change is discarded.
  CREATE TABLE held_back (key TEXT PRIMARY KEY, doc TEXT NOT NULL);

  -- The owner is an inspection that shows the photo.
  CREATE TABLE photo_queue (hash TEXT NOT NULL, owner TEXT NOT NULL, reason TEXT, PRIMARY KEY (hash, owner));
`;
