import assert from 'node:assert/strict';
import { listedDue } from '@hei/register/testing';
import type { Day } from '@hei/shared';
import type { Ending } from './topic.types';

/** Fails unless the item is due by that day, or is deleted. */
export async function checkDueBy({ device, all }: Ending, day: Day, equipmentId: string, cause: string): Promise<void> {
  if (!all('equipment').some(({ id, deleted }) => id === equipmentId && !deleted)) return;
  const due = await listedDue(device.register, equipmentId);
  assert.ok(due && due.nextDueAt <= day, `Item ${equipmentId} is due ${due?.nextDueAt}, despite ${cause}.`);
}
