// An entry repeats its records, and alone is too short for PostgreSQL to compress. So entries are packed many to a row.
// The view `entries` unpacks them, with the columns that the table of that name had.
export const packedEntries = {
  name: '002-packed-entries',
  statements: [
    'CREATE TABLE recent_entries (LIKE entries)',
    'CREATE TABLE packed_entries (entries recent_entries[] NOT NULL)',
    // It is quicker than the default, but not every build has it.
    `DO $$ BEGIN
      ALTER TABLE packed_entries ALTER entries SET COMPRESSION lz4;
    EXCEPTION WHEN feature_not_supported THEN NULL;
    END $$`,
    // Or it would build every row in memory at once.
    'SET LOCAL enable_hashagg = off',
    `INSERT INTO packed_entries
      SELECT array_agg((id, person_id, received_at, changed_at, doc)::recent_entries ORDER BY changed_at)
      FROM (SELECT *, sum(octet_length(doc)) OVER (ORDER BY changed_at) / 1000000 AS pack FROM entries) AS numbered
      GROUP BY pack`,

    // An id is any text. Half of its SHA-256 tells it from all others in half the space.
    `CREATE FUNCTION id_digest(id text) RETURNS uuid LANGUAGE sql STABLE
      AS $$ SELECT encode(substr(sha256(convert_to(id, 'UTF8')), 1, 16), 'hex')::uuid $$`,
    'CREATE TABLE entry_ids AS SELECT id_digest(id) AS digest FROM entries',
    'ALTER TABLE entry_ids ADD PRIMARY KEY (digest)',

    'DROP TABLE entries',
    `CREATE VIEW entries AS
      SELECT entry.* FROM packed_entries, unnest(entries) AS entry UNION ALL SELECT * FROM recent_entries`,
    'ALTER TABLE commits ALTER token TYPE uuid USING id_digest(token)',
    'ALTER TABLE commits RENAME token TO digest',
    // No query goes by a document's text, and sorting a sample of them is most of what ANALYZE would do.
    'ALTER TABLE records ALTER doc SET STATISTICS 0',
  ],
};
