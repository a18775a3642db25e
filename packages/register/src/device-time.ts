/** What time a device takes it to be, and the order of its actions, which no clock can upset. */
import { CLOCK_TOLERANCE_MS, instantAfter, instantOf, recordOrder, type Instant, type TypedRecord } from '@hei/shared';
import type { Database } from './database/database.types';
import { readTogether } from './database/read-together';
import { CLOCK_OFFSET_SETTING, readSetting, writeSetting } from './database/settings';

/** The latest order stamp of any record on this device. */
const LAST_ORDER_SETTING = 'lastOrder';
/** The backend's time when it last answered, in milliseconds. */
const BACKEND_TIME_SETTING = 'backendTime';

/** Gives the function that turns this device's time into the backend's, as far as that is known. */
export async function readClockCorrection(db: Database): Promise<(time: number) => number> {
  const { offset, lastHeard = 0 } = await readTogether(db, (together) => ({
    offset: readSetting<number>(together, CLOCK_OFFSET_SETTING),
    lastHeard: readSetting<number>(together, BACKEND_TIME_SETTING),
  }));
  if (offset === undefined) return (time) => time;
  return (time) => {
    if (time + offset >= lastHeard) return time + offset;
    // The clock has been set back since. If that put it right, the offset no longer applies.
    const wasPutRight = Math.abs(time - lastHeard) < lastHeard - (time + offset);
    return wasPutRight ? Math.max(time, lastHeard) : lastHeard;
  };
}

/** `arrivedAt` is when the reply came by this device's clock, so the corrected time is never ahead of the backend's. */
export async function noteBackendTime(db: Database, serverTime: Instant, arrivedAt: number): Promise<void> {
  const time = Date.parse(serverTime);
  await writeSetting(db, CLOCK_OFFSET_SETTING, time - arrivedAt);
  await writeSetting(db, BACKEND_TIME_SETTING, time);
  // Once all is sent, stamps from a clock that ran ahead count from their arrival, so new ones need not pass them.
  await db.query(
    `UPDATE setting SET value = json_quote(?) WHERE name = ? AND value > json_quote(?)
     AND NOT EXISTS (SELECT 1 FROM change_log WHERE reason IS NULL)`,
    [serverTime, LAST_ORDER_SETTING, new Date(time + CLOCK_TOLERANCE_MS).toISOString()],
  );
}

/** Makes the next action come after these records. */
export async function noteOrderOf(db: Database, records: readonly TypedRecord[]): Promise<void> {
  let latest = '';
  for (const record of records) {
    const order = recordOrder(record);
    if (order && instantOf(order) > latest) latest = instantOf(order);
  }
  if (!latest) return;
  await db.query(
    `INSERT INTO setting (name, value) VALUES (?, json_quote(?))
     ON CONFLICT (name) DO UPDATE SET value = excluded.value WHERE excluded.value > value`,
    [LAST_ORDER_SETTING, latest],
  );
}

export async function nextOrderStamp(db: Database, now: number): Promise<Instant> {
  const last = await readSetting<Instant>(db, LAST_ORDER_SETTING);
  return instantAfter(now, last ? [last] : []);
}
