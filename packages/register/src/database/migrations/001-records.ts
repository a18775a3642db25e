/** The facts. Each is kept whole as JSON, so fields from a newer release survive; columns are read out of it. */
export const RECORD_TABLES = `
  CREATE TABLE site (id TEXT PRIMARY KEY, doc TEXT NOT NULL);
  CREATE TABLE equipment (id TEXT PRIMARY KEY, doc TEXT NOT NULL);
  CREATE TABLE checklist (id TEXT PRIMARY KEY, doc TEXT NOT NULL);

  CREATE TABLE area (id TEXT PRIMARY KEY, doc TEXT NOT NULL, siteId TEXT AS (doc->>'siteId'));
  CREATE INDEX area_by_site ON area (siteId);

  CREATE TABLE lot (id TEXT PRIMARY KEY, doc TEXT NOT NULL, siteId TEXT AS (doc->>'siteId'));
  CREATE INDEX lot_by_site ON lot (siteId);

  CREATE TABLE cycle (id TEXT PRIMARY KEY, doc TEXT NOT NULL, lotId TEXT AS (doc->>'lotId'));
  CREATE INDEX cycle_by_lot ON cycle (lotId);

  CREATE TABLE inspection (
    id TEXT PRIMARY KEY,
    doc TEXT NOT NULL,
    equipmentId TEXT AS (doc->>'equipmentId'),
    performedOn TEXT AS (doc->>'performedOn')
  );
  CREATE INDEX inspection_by_equipment ON inspection (equipmentId);
  CREATE INDEX inspection_by_day ON inspection (performedOn);

  CREATE TABLE fault (
    id TEXT PRIMARY KEY,
    doc TEXT NOT NULL,
    equipmentId TEXT AS (doc->>'equipmentId'),
    status TEXT AS (doc->>'status') STORED,
    urgency INTEGER AS (CASE doc->>'severity' WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END) STORED,
    raisedOn TEXT AS (doc->>'raisedOn'),
    closedAt TEXT AS (doc->>'closedAt')
  );
  CREATE INDEX fault_by_equipment ON fault (equipmentId, status, urgency);
  CREATE INDEX fault_by_urgency ON fault (status, urgency, raisedOn);
  CREATE INDEX fault_by_closing ON fault (status, closedAt);

  CREATE TABLE revision (id TEXT PRIMARY KEY, doc TEXT NOT NULL, entityId TEXT AS (doc->>'entityId'));
  CREATE INDEX revision_by_record ON revision (entityId);

  CREATE TABLE conflict (id TEXT PRIMARY KEY, doc TEXT NOT NULL, status TEXT AS (doc->>'status'));
  CREATE INDEX conflict_by_status ON conflict (status);
`;
