import { EQUIPMENT_FIELDS, MAX_TAG_LENGTH, nameKey, type EquipmentInput } from '@hei/shared';
import { liveCustomFields } from '../commands/custom-fields';
import { findDeletedEquipment } from '../commands/deleted-equipment';
import type { Database } from '../database/database.types';
import { listedIn, selectIds } from '../database/sql';
import type { Register } from '../register';
import { findRecord, requireRecord } from '../store/read-records';

const TAGS_TRIED = 200;

/** Counts on from the tag's last number, as from JB-009A to JB-010A, to the first that is free on the site. */
async function nextFreeTag(db: Database, tagNo: string, siteId: string | undefined): Promise<string | undefined> {
  const [, start, digits, end] = /^(.*?)(\d{1,12})(\D*)$/.exec(tagNo) ?? [];
  if (!digits) return undefined;
  const tags = Array.from(
    { length: TAGS_TRIED },
    (_, index) => `${start}${String(Number(digits) + index + 1).padStart(digits.length, '0')}${end}`,
  );
  const taken = await selectIds(db, `SELECT tagKey AS id FROM ${listedIn('schedule', 'tagKey')} WHERE +siteId = ?`, [
    JSON.stringify(tags.map(nameKey)),
    siteId ?? null,
  ]);
  const site = await findRecord(db, 'site', siteId);
  const findDeleted = await findDeletedEquipment(db, tags);
  return tags.find(
    (tag) => tag.length <= MAX_TAG_LENGTH && !taken.includes(nameKey(tag)) && !findDeleted(site?.name ?? '', tag),
  );
}

/** What the next item like this one starts from: a new tag, and nothing that is true of one unit only. */
export function getEquipmentCopy(register: Register, id: string): Promise<Partial<EquipmentInput>> {
  return register.read(async ({ db }) => {
    const item = await requireRecord(db, 'equipment', id);
    const names = [
      ...EQUIPMENT_FIELDS.flatMap(({ name, isNotCopied }) => (isNotCopied ? [] : name)),
      ...(await liveCustomFields(db)).map((field) => field.id),
    ];
    const copy = Object.fromEntries(names.map((name) => [name, item[name]])) as Partial<EquipmentInput>;
    const area = await findRecord(db, 'area', item.areaId);
    return { ...copy, tagNo: await nextFreeTag(db, item.tagNo, area?.siteId) };
  });
}

/** Whether adding this tag to the site would bring a deleted item back. */
export function isDeletedTag(
  register: Register,
  { siteName, tagNo }: { siteName: string; tagNo: string },
): Promise<boolean> {
  return register.read(async ({ db }) => (await findDeletedEquipment(db, [tagNo]))(siteName, tagNo) !== undefined);
}
