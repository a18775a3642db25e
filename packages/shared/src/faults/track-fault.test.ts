import { describe, expect, it } from 'vitest';
import { checklistFor } from '../checklists/checklist';
import type { Fault, FaultEvent, FaultStep } from '../records';
import { CONCEPTS } from '../types/vocabulary.types';
import { isLate } from './deadlines';
import { defectOf } from './defects';
import { trackFault } from './track-fault';

const AT = '2027-01-06T10:00:00.000Z';
const envelope = { version: 'v', createdAt: AT, createdBy: 'A', updatedAt: AT, updatedBy: 'A', deleted: false };

function fault(fields: Partial<Fault> = {}): Fault {
  const found = { description: 'Cracked', defect: 'Cracked', raisedAt: AT, raisedOn: '2027-01-06' };
  return { ...envelope, ...found, id: 'f', equipmentId: 'e', severity: 'high', status: 'open', ...fields };
}

/** One device's events, `a1`, `a2` and so on, made in knowledge of those in `after`. */
function chain(device: string, after: string[], ...steps: (FaultStep | FaultStep['kind'])[]): FaultEvent[] {
  return steps.map((step, index) => ({
    ...envelope,
    id: `${device}${index + 1}`,
    faultId: 'f',
    equipmentId: 'e',
    on: '2027-01-07',
    after: index === 0 ? after : [`${device}${index}`],
    ...(typeof step === 'string' ? { kind: step } : step),
  }));
}

const medium = fault({ severity: 'medium' });

describe('deadlines', () => {
  it.each([
    ['high', '2027-01-13'],
    ['medium', '2027-04-06'],
    ['low', '2028-01-06'],
  ] as const)('gives a %s fault until %s', (severity, fixBy) => {
    expect(trackFault(fault({ severity }), []).fixBy).toBe(fixBy);
  });

  it('is late from the day after, and only while open', () => {
    expect(isLate(trackFault(fault(), []), '2027-01-13')).toBe(false);
    expect(isLate(trackFault(fault(), chain('a', [], 'repaired')), '2027-01-14')).toBe(true);
    expect(isLate(trackFault(fault(), chain('a', [], 'withdrawn')), '2027-01-14')).toBe(false);
  });

  it('keeps the first deadline through a regrading and an extension', () => {
    const steps = chain(
      'a',
      [],
      { kind: 'downgraded', severity: 'medium' },
      { kind: 'extended', severity: 'medium', fixBy: '2027-06-01' },
    );
    expect(trackFault(fault(), steps.slice(0, 1))).toMatchObject({ fixBy: '2027-04-06', firstFixBy: '2027-01-13' });
    expect(trackFault(fault(), steps)).toMatchObject({ fixBy: '2027-06-01', firstFixBy: '2027-01-13' });
  });

  it('takes the earlier of two extensions made apart, and none once the fault is worse', () => {
    const extended = (device: string, fixBy: string, after: string[] = []) =>
      chain(device, after, { kind: 'extended', severity: 'medium', fixBy });
    const apart = [...extended('a', '2027-09-01'), ...extended('b', '2027-06-01')];
    expect(trackFault(medium, apart).fixBy).toBe('2027-06-01');
    expect(trackFault(medium, [...apart, ...extended('c', '2027-12-01', ['a1', 'b1'])]).fixBy).toBe('2027-12-01');
    expect(trackFault(medium, [...apart, ...chain('c', [], { kind: 'upgraded', severity: 'high' })]).fixBy).toBe(
      '2027-01-13',
    );
  });
});

describe('ending', () => {
  it.each([
    [['closed'], 'repaired'],
    [['made-safe'], 'made-safe'],
    [['made-safe', 'safeguard-lifted'], 'raised'],
    [['made-safe', 'repaired', 'recheck-failed'], 'made-safe'],
    [['repaired', 'confirmed'], 'raised'],
    [['recheck-passed', 'closed'], 'closed'],
    [['recheck-passed', 'closed', 'reopened'], 'raised'],
    [['recheck-passed', 'closed', 'reopened', 'closed'], 'repaired'],
    [['replaced'], 'closed'],
    [['recheck-passed', 'closed', 'withdrawn'], 'withdrawn'],
  ] as const)('leaves a high fault after %j as %s', (kinds, state) => {
    expect(trackFault(fault(), chain('a', [], ...kinds)).state).toBe(state);
  });

  it('does not let a later downgrading earn a closure that lacked its re-check', () => {
    expect(trackFault(fault(), chain('a', [], 'closed', { kind: 'downgraded', severity: 'low' })).isOpen).toBe(true);
  });

  it('stays open while the downgrading that a closure rests on is missing', () => {
    const events = chain('a', [], { kind: 'downgraded', severity: 'low' }, 'closed');
    expect(trackFault(fault(), events).state).toBe('closed');
    expect(trackFault(fault(), events.slice(1))).toMatchObject({ isOpen: true, severity: 'high' });
  });

  it('is set aside only while its item is out of service', () => {
    const events = chain('a', [], 'set-aside', 'kept');
    expect(trackFault(fault(), events.slice(0, 1), { isOutOfService: true })).toMatchObject({
      state: 'set-aside',
      isOpen: false,
    });
    expect(trackFault(fault(), events.slice(0, 1)).isOpen).toBe(true);
    expect(trackFault(fault(), events, { isOutOfService: true }).isOpen).toBe(true);
  });
});

describe('two devices', () => {
  it.each(['confirmed', 'upgraded', 'recheck-failed'] as const)(
    'keeps it open when one closes and the other records %s',
    (kind) => {
      const events = [...chain('a', [], 'closed'), ...chain('b', [], kind)];
      expect(trackFault(medium, events)).toMatchObject({ isOpen: true, isDisputed: true });
      expect(trackFault(medium, [...events].reverse())).toEqual(trackFault(medium, events));
      expect(trackFault(medium, [...events, ...chain('c', ['a1', 'b1'], 'closed')]).state).toBe('closed');
    },
  );

  it('closes it when the other only commented and assigned', () => {
    const events = [
      ...chain('a', [], 'closed'),
      ...chain('b', [], 'commented', { kind: 'assigned', owner: 'Fitters' }),
    ];
    expect(trackFault(medium, events)).toMatchObject({ state: 'closed', owner: 'Fitters' });
  });

  it('keeps the higher severity, and lowers it only by a downgrading', () => {
    const lowered = chain('a', [], { kind: 'downgraded', severity: 'low' });
    expect(trackFault(fault(), [...lowered, ...chain('b', [], { kind: 'confirmed', severity: 'high' })]).severity).toBe(
      'high',
    );
    expect(
      trackFault(fault(), [...lowered, ...chain('b', [], { kind: 'downgraded', severity: 'medium' })]).severity,
    ).toBe('medium');
    expect(trackFault(fault(), chain('b', [], { kind: 'upgraded', severity: 'low' })).severity).toBe('high');
  });

  it('prefers a closure to a withdrawal', () => {
    expect(trackFault(medium, [...chain('a', [], 'withdrawn'), ...chain('b', [], 'closed')]).state).toBe('closed');
  });

  it('orders one device’s events as they were made, whatever its clock did', () => {
    const [first, second] = chain('a', [], { kind: 'assigned', owner: 'First' }, { kind: 'assigned', owner: 'Second' });
    expect(trackFault(medium, [first!, { ...second!, createdAt: '2020-01-01T00:00:00.000Z' }]).owner).toBe('Second');
  });
});

it('ends no high fault without a re-check or a decision, however two devices’ events interleave', () => {
  const steps: FaultStep[] = [
    ...(['closed', 'repaired', 'recheck-passed', 'recheck-failed'] as const).map((kind) => ({ kind })),
    { kind: 'downgraded', severity: 'low' },
    { kind: 'confirmed', severity: 'high' },
  ];
  const longer = (runs: FaultStep[][]) => [[], ...runs.flatMap((run) => steps.map((step) => [...run, step]))];
  const kinds = (run: FaultStep[]) => run.map(({ kind }) => kind).join(' ');
  const earns = (own: string, other: string) =>
    !/failed|confirmed/.test(other) &&
    /(passed(?!.*(failed|confirmed))|downgraded(?!.*confirmed)).*closed(?!.*failed)/.test(own);

  const wrong = longer(longer(longer([[]]))).flatMap((a) =>
    longer(longer([[]])).flatMap((b) => {
      const { isOpen } = trackFault(fault(), [...chain('a', [], ...a), ...chain('b', [], ...b)]);
      return isOpen === (earns(kinds(a), kinds(b)) || earns(kinds(b), kinds(a))) ? `${kinds(a)} | ${kinds(b)}` : [];
    }),
  );
  expect(wrong).toEqual([]);
});

describe('format 1', () => {
  const closure = { status: 'closed', closedOn: '2027-01-08', closedBy: 'B', rectification: 'Lid renewed' } as const;
  const old = fault({ defect: undefined, ...closure });

  it('reads a closure as an event, which can be reopened', () => {
    expect(trackFault(old, [])).toMatchObject({
      state: 'closed',
      ending: { on: '2027-01-08', createdBy: 'B', note: 'Lid renewed' },
    });
    expect(trackFault(old, chain('a', ['f:closure'], 'reopened'))).toMatchObject({
      state: 'raised',
      isDisputed: false,
    });
  });

  it('takes an old app’s closure of a newer high fault as its repair', () => {
    expect(trackFault(fault(closure), [])).toMatchObject({ state: 'repaired', isDisputed: false });
  });
});

it('has a wording of its own for the defect of every check', () => {
  const checks = checklistFor({ protection: [...CONCEPTS], certNo: '1 X' }, 'detailed');
  expect(checks.filter((check) => defectOf(check).includes(check.text)).map(({ id }) => id)).toEqual([]);
  expect(new Set(checks.map(defectOf)).size).toBe(checks.length);
});
