/** A walk-round is one person's list of items to inspect in turn. It stays on the device, and is no record. */
import { dueSoonHorizon, refuse, t } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findNextStop, MAX_WALK_STOPS, type StopOutcome } from '../queries/walk-round';
import type { Register } from '../register';
import { currentOwner } from './person';

async function removeRound(db: Database, owner: string): Promise<void> {
  await db.query('DELETE FROM walk_stop WHERE owner = ?', [owner]);
  await db.query('DELETE FROM walk_round WHERE owner = ?', [owner]);
}

/** Takes those of the items that are in service, in the order given. It replaces the person's earlier round. */
export function startWalkRound(register: Register, name: string, equipmentIds: readonly string[]): Promise<void> {
  return register.write(async ({ db, today }) => {
    const owner = await currentOwner(db);
    const ids = [...new Set(equipmentIds)];
    await removeRound(db, owner);
    await db.query('INSERT INTO walk_round (owner, name, startedOn, isCut) VALUES (?, ?, ?, ?)', [
      owner,
      name,
      today,
      Number(ids.length > MAX_WALK_STOPS),
    ]);
    await db.query(
      `INSERT INTO walk_stop (owner, equipmentId, position, dueBy)
       SELECT ?, schedule.id, listed.key, max(dueOn, ?) FROM json_each(?) listed
       CROSS JOIN schedule ON schedule.id = listed.value WHERE dueOn IS NOT NULL`,
      [owner, dueSoonHorizon(today), JSON.stringify(ids.slice(0, MAX_WALK_STOPS))],
    );
    if (!(await findNextStop(db))) refuse('empty-round', t('walkRound.nothingDue'));
  }, 'draft');
}

/** Does nothing with no round. An item that is met on the way joins a round that is under way. */
export async function noteStop(
  db: Database,
  equipmentId: string,
  outcome: StopOutcome,
  inspectionId: string | null = null,
): Promise<void> {
  const owner = await currentOwner(db);
  const values = [outcome, inspectionId, equipmentId, owner];
  const known = await db.query(
    // Skipping an item that was scanned a second time must not hide its inspection.
    `UPDATE walk_stop SET outcome = ?, inspectionId = ? WHERE equipmentId = ? AND owner = ? AND NOT (? = 'skipped'
       AND EXISTS (SELECT 1 FROM inspection WHERE id = walk_stop.inspectionId AND doc->'voided' IS NULL))
     RETURNING position`,
    [...values, outcome],
  );
  if (known.length === 0) {
    if (outcome === 'skipped' || !(await findNextStop(db))) return;
    // It takes the place of the last stop, so the round carries on from there.
    await db.query(
      `INSERT INTO walk_stop (outcome, inspectionId, equipmentId, owner, position)
       SELECT ?, ?, ?, round.owner, coalesce(position, -1) FROM walk_round round
       LEFT JOIN walk_stop stop ON stop.owner = round.owner AND equipmentId = lastId WHERE round.owner = ?`,
      values,
    );
  }
  await db.query('UPDATE walk_round SET lastId = ? WHERE owner = ?', [equipmentId, owner]);
}

export function passOverStop(register: Register, equipmentId: string, outcome: 'skipped' | 'missed'): Promise<void> {
  return register.write(({ db }) => noteStop(db, equipmentId, outcome), 'draft');
}

export function revisitSkippedStops(register: Register): Promise<void> {
  return register.write(async ({ db }) => {
    const owner = await currentOwner(db);
    await db.query("UPDATE walk_stop SET outcome = NULL WHERE owner = ? AND outcome = 'skipped'", [owner]);
    await db.query('UPDATE walk_round SET lastId = NULL WHERE owner = ?', [owner]);
  }, 'draft');
}

/** Its inspections and drafts are kept. */
export function endWalkRound(register: Register): Promise<void> {
  return register.write(async ({ db }) => removeRound(db, await currentOwner(db)), 'draft');
}
