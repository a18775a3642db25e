import * as commands from '@hei/register';
import { equipmentInput } from '@hei/register/testing';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

// Few enough that devices often choose the same one.
const tagNo = ({ dice }: Person): string => `T-${dice.between(1, 6)}`;
const rfidUid = ({ dice }: Person): string => `E00400000000000${dice.between(1, 4)}`;

export const equipment: Topic = {
  actions: {
    'add equipment': [
      3,
      (p) => commands.createEquipment(p.register, equipmentInput(p.any('area').id, tagNo(p)), AGREED),
    ],
    'edit equipment': [
      12,
      (p) => {
        const patch = p.dice.pick([
          { likelihood: p.dice.between(1, 5) },
          { description: p.dice.id() },
          { description: p.dice.id() },
          { rfidUid: rfidUid(p) },
          { tagNo: tagNo(p) },
          { areaId: p.any('area').id },
        ]);
        return commands.updateEquipment(p.register, p.any('equipment').id, patch, AGREED);
      },
    ],
    'delete equipment': [1, (p) => commands.deleteEquipment(p.register, p.any('equipment').id, AGREED)],
  },
};
