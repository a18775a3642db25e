const leavers = (revision: string, from = ''): string => `
  INSERT INTO former_member SELECT value->>'from', ${revision}.doc->>'entityId'
  FROM ${from} json_each(${revision}.doc, '$.changes')
  WHERE instr(${revision}.doc, '"lotId"') AND value->>'field' = 'lotId' AND value->>'from' IS NOT NULL
  ON CONFLICT DO NOTHING;`;

export const FORMER_MEMBER_SQL = `
  -- The items that have left each lot, from their edits. A spare row only costs a replay some reading.
  CREATE TABLE former_member (lotId TEXT, equipmentId TEXT, PRIMARY KEY (lotId, equipmentId)) WITHOUT ROWID;
  ${leavers('revision', 'revision CROSS JOIN')}
  DROP TRIGGER IF EXISTS note_former_member;
  CREATE TRIGGER note_former_member AFTER INSERT ON revision BEGIN ${leavers('new')} END;`;
