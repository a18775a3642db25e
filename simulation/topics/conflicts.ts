import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { groupBy } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Topic } from '../topic.types';

export const conflicts: Topic = {
  actions: {
    'settle conflict': [
      3,
      (p) => {
        const settle = p.dice.pick([commands.keepCurrent, commands.restoreOther]);
        return settle(p.register, p.any('conflict', ({ status }) => status === 'open').id, AGREED);
      },
    ],
  },
  async check({ world, device, all }) {
    const items = all('equipment').filter(({ deleted }) => !deleted);
    const marks = items.flatMap(({ tagNo, rfidUid }) => (rfidUid ? [tagNo, rfidUid] : [tagNo]));
    const duplicates = [...groupBy(marks, String).values()].filter((alike) => alike.length > 1).length;
    const listed = await commands.countToSettle(device.register);
    assert.equal(listed.duplicates, duplicates, 'A duplicate tag is not listed.');
    if (listed.duplicates > 0) world.note('ended with duplicates');
    if (listed.conflicts > 0) world.note('ended with conflicts');
  },
};
