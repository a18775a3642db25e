import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getEquipmentDetail, listEquipment, type PhotoStore, type Register } from '@hei/register';
import { allRecords, createMemoryPhotoStore } from '@hei/register/testing';
import { sha256Hex, type Due, type TypedRecord } from '@hei/shared';
import { ROOT } from '../root';

export const FORMATS = join(ROOT, 'fixtures/formats');

/** Due dates follow the local day, so the files are made and read in one zone. */
export const TIME_ZONE = 'UTC';

export const FILES = {
  device: 'device.sqlite.gz',
  server: 'server.sql',
  backup: 'register.exbackup',
  contents: 'contents.json',
};

const photo = (name: string): { hash: string; bytes: Uint8Array } => {
  const bytes = new Uint8Array(readFileSync(join(FORMATS, name)));
  return { hash: sha256Hex(bytes), bytes };
};
export const SENT_PHOTO = photo('gland.jpg');
export const UNSENT_PHOTO = photo('label.jpg');

/** A device keeps its photos beside its database, not in it. */
export function devicePhotos(): PhotoStore {
  return createMemoryPhotoStore(new Map([SENT_PHOTO, UNSENT_PHOTO].map(({ hash, bytes }) => [hash, bytes])));
}

export interface Holding {
  records: TypedRecord[];
  /** By tag number: as lists show it from the cache, and as Equipment Detail works it out. */
  schedules: Record<string, { listed: string; detail: string }>;
}

/** What the release that made the files found in them. */
export interface Contents {
  frozenAt: string;
  device: Holding;
  server: Holding;
}

const visitOf = (due?: Due): string => (due ? `${due.nextGrade} ${due.nextDueAt}` : 'none');

export async function holdingOf(register: Register): Promise<Holding> {
  const schedules: Holding['schedules'] = {};
  for (const { equipment, due } of (await listEquipment(register, {})).items) {
    const worked = (await getEquipmentDetail(register, equipment.id)).due;
    schedules[equipment.tagNo] = { listed: visitOf(due), detail: visitOf(worked) };
  }
  return { records: await allRecords(register), schedules };
}
