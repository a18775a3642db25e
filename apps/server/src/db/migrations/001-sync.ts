export interface SyncTables {
  photos: { hash: string; person_id: string; bytes: Uint8Array };
}

// Documents are text, not jsonb, which would refuse a NUL or half a surrogate pair in someone's note.
// Change times are milliseconds since 1970.
export const sync = {
  name: '001-sync',
  statements: [
    `CREATE TABLE head (
      only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
      register_id text NOT NULL,
      token text NOT NULL,
      changed_at bigint NOT NULL
    )`,
    'CREATE TABLE commits (token text COLLATE "C" PRIMARY KEY)',
    'INSERT INTO head (register_id, token, changed_at) VALUES (gen_random_uuid(), gen_random_uuid(), 0)',
    'INSERT INTO commits SELECT token FROM head',
    'CREATE TABLE records (key text COLLATE "C" PRIMARY KEY, changed_at bigint NOT NULL, doc text NOT NULL)',
    'CREATE INDEX records_by_change_time ON records (changed_at)',
    `CREATE TABLE entries (
      id text COLLATE "C" PRIMARY KEY,
      person_id text NOT NULL,
      received_at timestamptz NOT NULL,
      changed_at bigint NOT NULL,
      doc text NOT NULL
    )`,
    'CREATE TABLE photos (hash text COLLATE "C" PRIMARY KEY, person_id text NOT NULL, bytes bytea NOT NULL)',
    // A JPEG is compressed already.
    'ALTER TABLE photos ALTER bytes SET STORAGE EXTERNAL',
  ],
};
