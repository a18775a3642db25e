import * as commands from '@hei/register';
import { localDay } from '@hei/shared';
import { checkDueBy } from '../check-due';
import type { Topic } from '../topic.types';

export const faults: Topic = {
  actions: {
    'close fault': [3, (p) => commands.closeFault(p.register, p.any('fault').id, p.dice.id())],
  },
  async check(ending) {
    for (const { status, severity, equipmentId } of ending.all('fault')) {
      if (status !== 'open' || severity !== 'high') continue;
      ending.world.note('open high fault checked');
      await checkDueBy(ending, localDay(ending.device.register.clock()), equipmentId, 'an open high fault');
    }
  },
};
