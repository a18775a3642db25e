import * as commands from '@hei/register';
import { equipmentInput } from '@hei/register/testing';
import { customFieldId, verdictBasis } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

// Few enough that devices often choose the same one.
const tagNo = ({ dice }: Person): string => `T-${dice.between(1, 6)}`;
const rfidUid = ({ dice }: Person): string => `E00400000000000${dice.between(1, 4)}`;
const customName = ({ dice }: Person): string => dice.pick(['Loop sheet', 'Owner']);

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
          { [customFieldId(customName(p))]: p.dice.id() },
          { areaId: p.any('area').id },
        ]);
        return commands.updateEquipment(p.register, p.any('equipment').id, patch, AGREED);
      },
    ],
    'change serial': [
      1,
      (p) =>
        commands.updateEquipment(
          p.register,
          p.any('equipment').id,
          { serial: p.dice.id() },
          { ...AGREED, unitChange: 'real' },
        ),
    ],
    'add custom field': [1, (p) => commands.createCustomField(p.register, { name: customName(p), kind: 'text' })],
    'give verdict': [
      1,
      (p) => {
        const item = p.any('equipment');
        const basis = verdictBasis(
          item,
          p.any('area', ({ id }) => id === item.areaId),
        );
        const status = p.dice.pick(['suitable', 'unsuitable'] as const);
        return commands.recordVerdict(p.register, item.id, { status, reference: p.dice.id(), basis }, AGREED);
      },
    ],
    'delete equipment': [1, (p) => commands.deleteEquipment(p.register, p.any('equipment').id, AGREED)],
  },
};
