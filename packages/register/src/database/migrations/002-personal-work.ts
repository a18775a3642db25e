/** Drafts and walk-rounds belong to an account. `owner` is its id, and is empty in the modes that have none. */
export const PERSONAL_WORK = `
  ALTER TABLE draft RENAME TO ownerless_draft;
  CREATE TABLE draft (equipmentId TEXT, doc TEXT NOT NULL, owner TEXT NOT NULL, PRIMARY KEY (equipmentId, owner));
  INSERT INTO draft SELECT equipmentId, doc, '' FROM ownerless_draft;
  DROP TABLE ownerless_draft;

  CREATE TABLE walk_round (
    owner TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    startedOn TEXT NOT NULL,
    isCut INTEGER NOT NULL,
    lastId TEXT -- the item that was dealt with last
  );
  CREATE TABLE walk_stop (
    owner TEXT,
    equipmentId TEXT,
    position INTEGER NOT NULL,
    dueBy TEXT, -- the item drops out if its due date moves past this
    outcome TEXT,
    inspectionId TEXT,
    PRIMARY KEY (owner, equipmentId)
  ) WITHOUT ROWID;
  CREATE INDEX walk_stop_in_order ON walk_stop (owner, position)
`;
