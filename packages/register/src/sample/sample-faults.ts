import { addDays, type FaultAction, type FaultInput } from '@hei/shared';
import { updateEquipment } from '../commands/equipment';
import { actOnFault, raiseFault } from '../commands/faults';
import { loadOpenFaults } from '../faults/load-faults';
import type { Reader, Register } from '../register';
import type { SampleFaultStep } from './sample.types';

const CREW = 'Electrical maintenance';

const raise = (checkId: string, severity: FaultInput['severity'], note: string): SampleFaultStep => ({
  does: 'raise',
  checkId,
  severity,
  note,
});

/** Faults in every state, beside those that the inspections raised. Each item's steps are in order. */
export const SAMPLE_FAULTS: [daysAgo: number, tag: string, step: SampleFaultStep][] = [
  [240, 'XV-1320', raise('case-sound', 'high', 'Coil cover split by a hose coupling.')],
  [240, 'XV-1320', { does: 'make-safe', safeguard: 'isolated', note: 'Fuse drawn and locked off, lock 7.' }],
  [237, 'XV-1320', { does: 'repair', note: 'New cover fitted, from the maker’s spares.' }],
  [236, 'XV-1320', { does: 'close', recheck: 'pass' }],

  [130, 'HS-1113', raise('corrosion', 'medium', 'The mounting bracket has rusted through.')],
  [100, 'HS-1113', { does: 'remove-item', note: 'Sump pump disconnected and mothballed.' }],

  [120, 'HS-1112', raise('cable-sound', 'medium', 'Outer sheath chafed where it leaves the tray.')],
  [118, 'HS-1112', { does: 'assign', owner: CREW }],
  [
    35,
    'HS-1112',
    { does: 'extend-by', days: 80, note: 'The armour is sound. The cable is to be renewed at the shutdown.' },
  ],

  [104, 'M-1110', raise('entries-tight', 'high', 'Two bolts on the terminal box are only finger tight.')],
  [104, 'M-1110', { does: 'close', recheck: 'pass', note: 'All bolts tightened to the maker’s torque.' }],
  [104, 'M-1110', raise('bond-look', 'medium', 'The earth strap is frayed at the bedplate.')],
  [102, 'M-1110', { does: 'assign', owner: CREW }],
  [102, 'M-1110', { does: 'work-order', workOrder: 'WO-20417' }],

  [70, 'LT-1201', { does: 'close', note: 'New marker fitted at both ends of the cable.' }],

  [81, 'M-1111', { does: 'close', recheck: 'pass', note: 'Gland remade with a new sealing washer and tightened.' }],
  [30, 'M-1111', raise('entries-tight', 'high', 'The supply cable gland has shaken loose again.')],
  [29, 'M-1111', { does: 'close', recheck: 'pass', note: 'Gland remade with a locknut, and the cable cleated.' }],

  [45, 'M-2211', raise('t-dust-layer', 'medium', 'Flour on the fan cowl.')],
  [44, 'M-2211', { does: 'withdraw', note: 'Raised on the wrong motor.' }],

  [25, 'M-2210', { does: 'assign', owner: 'Mill hygiene team' }],
  [24, 'M-2210', { does: 'work-order', workOrder: 'WO-20588' }],
  [2, 'M-2210', { does: 'repair', note: 'Fins vacuumed, and the leaking chute above them sealed.' }],

  [3, 'M-3101', { does: 'make-safe', safeguard: 'isolated', note: 'Locked off at the starter, lock 12.' }],
  [2, 'M-3101', { does: 'assign', owner: CREW }],
  [2, 'M-3101', { does: 'work-order', workOrder: 'WO-20631' }],
];

/** `register` writes inside the transaction that `reader` reads. */
export async function takeFaultStep(
  register: Register,
  { db, today }: Reader,
  equipmentId: string,
  step: SampleFaultStep,
): Promise<unknown> {
  if (step.does === 'raise') return raiseFault(register, { ...step, equipmentId });
  if (step.does === 'remove-item') {
    return updateEquipment(
      register,
      equipmentId,
      { status: 'removed' },
      { reason: step.note, openFaults: 'set-aside' },
    );
  }
  const [fault] = await loadOpenFaults(db, [equipmentId]);
  const action: FaultAction =
    step.does === 'extend-by' ? { ...step, does: 'extend', fixBy: addDays(today, step.days) } : step;
  return actOnFault(register, fault?.id ?? '', action);
}
