export const CYCLE_MEMBER_SQL = `
  -- What part an item had in each cycle of a lot. They go on affecting it after it has left the lot.
  CREATE TABLE cycle_member (
    equipmentId TEXT, lotId TEXT, parts TEXT NOT NULL, PRIMARY KEY (lotId, equipmentId)
  ) WITHOUT ROWID;
  CREATE INDEX cycle_member_by_item ON cycle_member (equipmentId);`;

export const LOT_VISIT_SQL = `
  -- The judged inspections of those items, so that a round is replayed from its own span of time alone.
  CREATE TABLE lot_visit (
    lotId TEXT NOT NULL, equipmentId TEXT NOT NULL, position TEXT NOT NULL, cycleId TEXT, doc TEXT NOT NULL
  );
  CREATE INDEX lot_visit_by_item ON lot_visit (equipmentId);
  CREATE INDEX lot_visit_by_position ON lot_visit (lotId, position);
  CREATE INDEX lot_visit_by_cycle ON lot_visit (cycleId, position) WHERE cycleId IS NOT NULL;`;

export const LOT_ROUND_SQL = `
  -- What became of each round. Schedules read this, and never another member's inspections.
  CREATE TABLE lot_round (lotId TEXT, number INTEGER, doc TEXT NOT NULL, PRIMARY KEY (lotId, number));`;

export const LOT_STATE_SQL = `
  CREATE TABLE lot_state (id TEXT PRIMARY KEY, samplePercent INTEGER, openPicks INTEGER, openPicksDone INTEGER);`;
