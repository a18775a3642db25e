import { overlongField, recordType, Refusal, t, type Entity } from '@hei/shared';
import { jsonOf } from './frame-contents';
import { refusal } from './refusals';

/** A frame that holds records of one type. */
export interface RecordsFrame {
  label: Entity;
  body: Uint8Array;
}

function invalidRecord(entity: Entity, field: string): Refusal {
  return new Refusal([{ code: 'invalid', message: t('backup.refusals.invalid', { entity, field }) }]);
}

/** Refuses the frame unless each of its records is valid. Gives how many of them are not deleted. */
export function checkRecords(frame: RecordsFrame): number {
  const records = jsonOf(frame);
  if (!Array.isArray(records)) throw refusal('damaged');
  const entity = frame.label;
  let live = 0;
  for (const record of records) {
    const overlong = overlongField(record);
    if (overlong) throw invalidRecord(entity, overlong);
    const { data, error } = recordType(entity).schema.safeParse(record);
    if (error) throw invalidRecord(entity, error.issues[0]?.path.join('.') || 'id');
    if (!data.deleted) live += 1;
  }
  return live;
}
