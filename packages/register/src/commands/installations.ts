import { NAMEPLATE_FIELDS, noteText, parseOrRefuse, type Equipment, type Installation } from '@hei/shared';
import { closedAsReplaced } from '../faults/fault-edits';
import { loadFaults } from '../faults/load-faults';
import type { Transaction } from '../register';
import { created, type Edit } from '../store/edits';

/** The edits to save beside the item's own, when its unit is replaced or moved. `before` is the item as it was. */
export async function planInstallation(
  tx: Transaction,
  before: Equipment,
  kind: Installation['kind'],
  why?: string,
): Promise<Edit[]> {
  const note = parseOrRefuse(noteText, why ?? '') || undefined;
  const fields = { equipmentId: before.id, kind, installedOn: tx.today, orderAt: tx.orderAt, note };
  if (kind === 'reinstallation') return [created('installation', tx.newId(), fields)];
  const oldNameplate = Object.fromEntries(NAMEPLATE_FIELDS.map((name) => [name, before[name]]));
  return [
    created('installation', tx.newId(), { ...fields, oldNameplate }),
    ...closedAsReplaced(tx, await loadFaults(tx.db, 'equipmentId', [before.id]), note),
  ];
}
