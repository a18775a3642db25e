import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { addDays, localDay, SEVERITIES, type Fault, type FaultAction, type FaultEvent } from '@hei/shared';
import { AGREED } from '../agreed';
import { checkDueBy } from '../check-due';
import type { Person, Topic } from '../topic.types';

/** Devices mostly choose the oldest fault, which others are likeliest to hold too, so that their events cross. */
function chooseFault(person: Person): Fault {
  const fault = person.any('fault');
  return person.dice.chance(30) ? fault : person.all('fault').reduce((a, b) => (a.createdAt < b.createdAt ? a : b));
}

function anyAction({ dice, register }: Person): FaultAction {
  const note = dice.id();
  return dice.pick<FaultAction>([
    { does: 'close', note },
    { does: 'close', note, recheck: 'pass' },
    { does: 'close', note, recheck: 'pass' },
    { does: 'close', note, recheck: 'fail' },
    { does: 'regrade', note, severity: 'high' },
    { does: 'regrade', note, severity: dice.pick(SEVERITIES) },
    { does: 'repair', note },
    { does: 'close', note, recheck: 'fail' },
    { does: 'withdraw', note },
    { does: 'extend', note, fixBy: addDays(localDay(register.now()), 400) },
    { does: 'make-safe', note, safeguard: 'isolated' },
    { does: 'assign', owner: note },
  ]);
}

function cameAfter(events: FaultEvent[], later: FaultEvent, { id }: FaultEvent): boolean {
  const known = new Set(later.after);
  for (const each of known)
    for (const earlier of events.find((event) => event.id === each)?.after ?? []) known.add(earlier);
  return known.has(id);
}

/** Each finding that the fault was high, or that it was still there, must have been answered by one who knew of it. */
function checkEndingEarned(fault: Fault, events: FaultEvent[]): boolean {
  const ofKind = (...kinds: FaultEvent['kind'][]): FaultEvent[] => events.filter(({ kind }) => kinds.includes(kind));
  const madeHigh = ofKind('confirmed', 'upgraded').filter(({ severity }) => severity === 'high');
  const foundAgain = ofKind('confirmed', 'recheck-failed', 'reopened');
  const isClosedInFormat1 =
    fault.status === 'closed' && fault.defect === undefined && !fault.needsRecheck && foundAgain.length === 0;
  if (madeHigh.length === 0 && (fault.severity !== 'high' || isClosedInFormat1)) return false;

  const decisions = ofKind('downgraded', 'withdrawn', 'retired').filter(({ note }) => note);
  const answers = [...ofKind('recheck-passed', 'replaced'), ...decisions];
  const findings = ofKind('downgraded').length > 0 ? madeHigh : [...madeHigh, ...foundAgain];
  assert.ok(
    answers.length > 0 && findings.every((finding) => answers.some((answer) => cameAfter(events, answer, finding))),
    `High fault ${fault.id} ended with no passed re-check, replaced unit or engineer's decision.`,
  );
  return true;
}

export const faults: Topic = {
  actions: {
    'raise fault': [
      3,
      (p) => {
        const found = {
          checkId: 'case-sound',
          severity: p.dice.pick(['high', 'high', 'medium'] as const),
          note: p.dice.id(),
        };
        return commands.raiseFault(p.register, { ...found, equipmentId: p.any('equipment').id });
      },
    ],
    'act on fault': [
      10,
      async (p) => {
        const { fault } = await commands.getFault(p.register, chooseFault(p).id);
        await commands.actOnFault(
          p.register,
          fault.id,
          fault.ending ? { does: 'reopen', note: 'Seen again' } : anyAction(p),
        );
      },
    ],
    'delete faulty item': [
      1,
      (p) => {
        const openFaults = p.dice.pick(['set-aside', 'close'] as const);
        return commands.deleteEquipment(p.register, chooseFault(p).equipmentId, { ...AGREED, openFaults });
      },
    ],
  },
  async check(ending) {
    const { world, device } = ending;
    for (const stored of ending.all('fault')) {
      const { fault } = await commands.getFault(device.register, stored.id);
      const events = ending.all('faultEvent').filter(({ faultId }) => faultId === stored.id);
      if (fault.isDisputed) world.note('disputed fault stayed open');
      if (fault.ending && checkEndingEarned(stored, events)) world.note('ended high fault checked');
      if (fault.ending || fault.severity !== 'high') continue;
      world.note('open high fault checked');
      await checkDueBy(ending, localDay(device.register.now()), fault.equipmentId, 'an open high fault');
    }
  },
};
