import assert from 'node:assert/strict';
import { getEquipmentDetail } from '@hei/register';
import { recordKey } from '@hei/shared';
import type { Topic } from '../topic.types';

/** No time zone is further ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

/** No inspection counts from a day after it reached the backend, whatever its device's clock said. */
export const time: Topic = {
  async check({ world, device, all }) {
    const lastDays = new Map<string, string>();
    for (const { id, equipmentId, performedOn } of all('inspection')) {
      const arrival = world.ledger.arrivals.get(recordKey('inspection', id)) ?? 0;
      const lastDay = new Date(arrival + EARLIEST_ZONE_MS).toISOString().slice(0, 10);
      if (lastDay > (lastDays.get(equipmentId) ?? '')) lastDays.set(equipmentId, lastDay);
      if (performedOn <= lastDay) continue;
      world.note('inspection dated after its arrival');
      const { inspections } = await getEquipmentDetail(device.register, equipmentId);
      const countsFrom = inspections.find((made) => made.id === id)?.performedOn;
      assert.ok(countsFrom && countsFrom <= lastDay, `Inspection ${id} counts from ${countsFrom}, after it arrived.`);
    }
    const rows = await device.disk.query<{ id: string; lastCountedOn: string | null }>(
      'SELECT id, lastCountedOn FROM schedule',
    );
    for (const { id, lastCountedOn } of rows) {
      const lastDay = lastDays.get(id);
      if (lastDay && lastCountedOn)
        assert.ok(lastCountedOn <= lastDay, `Item ${id} is scheduled from ${lastCountedOn}.`);
    }
  },
};
