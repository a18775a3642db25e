import * as commands from '@hei/register';
import { ENVIRONMENTS, ZONES } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Topic } from '../topic.types';

export const places: Topic = {
  actions: {
    'add area': [
      1,
      (p) =>
        commands.createArea(p.register, {
          siteId: p.any('site').id,
          name: p.dice.id(),
          zone: 2,
          environment: 'benign',
        }),
    ],
    'edit area': [
      2,
      (p) => {
        const patch = p.dice.pick([{ zone: p.dice.pick(ZONES) }, { environment: p.dice.pick(ENVIRONMENTS) }]);
        return commands.updateArea(p.register, p.any('area').id, patch, AGREED);
      },
    ],
    'delete area': [1, (p) => commands.deleteArea(p.register, p.any('area').id)],
  },
};
