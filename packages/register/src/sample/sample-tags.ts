import type { Register } from '../register';

export interface SampleTag {
  uid: string;
  /** Of the equipment that holds it. A new tag has none. */
  tagNo?: string;
}

/** Evaluation's roll of new tags, numbered upwards in the last three bytes. */
const ROLL = 'E0040150AA';
const SERIAL_LENGTH = 6;

/** Tags to tap in place of real ones: those of the three items due first, the last new one linked, and the next. */
export function listSampleTags(register: Register): Promise<SampleTag[]> {
  return register.read(async ({ db }) => {
    const select = 'SELECT rfidUid AS uid, tagNo FROM schedule';
    const onRoll = `GLOB '${ROLL}*'`;
    const due = await db.query<SampleTag>(
      `${select} WHERE rfidUid NOT ${onRoll} AND dueOn IS NOT NULL ORDER BY dueOn, tagKey LIMIT 3`,
    );
    const used = await db.query<SampleTag>(`${select} WHERE rfidUid ${onRoll} ORDER BY rfidUid DESC LIMIT 1`);
    const serial = parseInt(used[0]?.uid.slice(ROLL.length) ?? '0', 16) + 1;
    return [...due, ...used, { uid: ROLL + serial.toString(16).toUpperCase().padStart(SERIAL_LENGTH, '0') }];
  });
}
