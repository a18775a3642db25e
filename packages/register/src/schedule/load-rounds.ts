import { groupBy, replayRounds, type Round } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecords } from '../store/read-records';

export type RoundsByLot = Map<string, Round[]>;

/** Fills in those of the lots that `known` does not have yet. */
export async function loadRounds(
  db: Database,
  lotIds: Iterable<string>,
  known: RoundsByLot = new Map(),
): Promise<RoundsByLot> {
  const missing = [...new Set(lotIds)].filter((id) => !known.has(id));
  const cycles = await findRecords(db, 'cycle', 'lotId', missing);
  const pickIds = cycles.flatMap((cycle) => cycle.pickIds);
  const inspections = await findRecords(db, 'inspection', 'equipmentId', pickIds);

  const byItem = groupBy(inspections, (inspection) => inspection.equipmentId);
  const byLot = groupBy(cycles, (cycle) => cycle.lotId);
  for (const id of missing) known.set(id, replayRounds(byLot.get(id) ?? [], byItem));
  return known;
}

export async function roundsOf(db: Database, lotId: string): Promise<Round[]> {
  return (await loadRounds(db, [lotId])).get(lotId) ?? [];
}
