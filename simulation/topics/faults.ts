import * as commands from '@hei/register';
import { localDay, trackFault } from '@hei/shared';
import { checkDueBy } from '../check-due';
import type { Topic } from '../topic.types';

export const faults: Topic = {
  actions: {
    'close fault': [3, (p) => commands.closeFault(p.register, p.any('fault').id, p.dice.id(), 'pass')],
  },
  async check(ending) {
    for (const fault of ending.all('fault')) {
      const { isOpen, severity, equipmentId } = trackFault(
        fault,
        ending.all('faultEvent').filter(({ faultId }) => faultId === fault.id),
      );
      if (!isOpen || severity !== 'high') continue;
      ending.world.note('open high fault checked');
      await checkDueBy(ending, localDay(ending.device.register.clock()), equipmentId, 'an open high fault');
    }
  },
};
