import { checklistFor, sha256Hex, type TypedRecord } from '@hei/shared';
import type { BackupFile } from '../backup/backup.types';
import { checkBackup } from '../backup/check-backup';
import { restoreBackup, type RestoreOptions } from '../backup/restore-backup';
import { saveBackup, type SaveBackupOptions } from '../backup/save-backup';
import { generateSample } from '../commands/cycles';
import { deleteEquipment, updateEquipment } from '../commands/equipment';
import { submitInspection } from '../commands/inspections';
import type { Register, RegisterOptions } from '../register';
import { requireRecord } from '../store/read-records';
import { storeRecords } from '../store/store-records';
import { AGREED } from './agreed';
import { createMemoryPhotoStore } from './memory-photos';
import { addLot, addPlant } from './test-plant';
import { inspect, openTestRegister } from './test-register';

type Device = Pick<Awaited<ReturnType<typeof emptyDevice>>, 'register' | 'photos'>;

export async function emptyDevice(options?: Partial<RegisterOptions>) {
  const files = new Map<string, Uint8Array>();
  return { register: await openTestRegister(options), photos: createMemoryPhotoStore(files), files };
}

/** Holds every kind of record, a tombstone, a field from a newer release and two photos. */
export async function busyDevice(options?: Partial<RegisterOptions>) {
  const device = await emptyDevice(options);
  const { register } = device;
  const plant = await addPlant(register, 10);
  const [first, second, third, ...members] = plant.items as [string, string, string, ...string[]];
  const lotId = await addLot(register, { ...plant, items: members });
  for (const pick of await generateSample(register, lotId)) await inspect(register, pick, 'close');
  await updateEquipment(register, first, { likelihood: 5 });
  await deleteEquipment(register, second, AGREED);

  const [gland, label] = ['gland', 'label'].map((subject) => {
    const bytes = new TextEncoder().encode(`\u00ff\nJPEG of the ${subject}`);
    device.files.set(sha256Hex(bytes), bytes);
    return sha256Hex(bytes);
  });
  const equipment = await register.read(({ db }) => requireRecord(db, 'equipment', third));
  const findings = [
    { answer: 'fail', severity: 'high', note: 'Cracked', photo: gland },
    { answer: 'pass', photo: label },
  ];
  const answers = checklistFor(equipment, 'close').map(({ id }, index) => [id, findings[index] ?? { answer: 'pass' }]);
  const form = { id: register.newId(), equipmentId: third, fromScan: false, answers: Object.fromEntries(answers) };
  await submitInspection(register, { ...form, grade: 'close' });

  const conflict = { id: 'conflict', entity: 'equipment', entityId: third, status: 'kept', loser: equipment };
  const records = [
    { entity: 'equipment', payload: { ...equipment, fromNewerRelease: { kept: 'Überdruck 💥\0\ud800' } } },
    { entity: 'conflict', payload: { ...equipment, ...conflict } },
  ];
  await register.write((tx) => storeRecords(tx, records as TypedRecord[]));
  return { ...device, ...plant };
}

export function fileOf(bytes: Uint8Array, chunkSize = 65_536): BackupFile {
  return {
    size: bytes.length,
    async *chunks() {
      for (let start = 0; start < bytes.length; start += chunkSize) yield bytes.subarray(start, start + chunkSize);
    },
  };
}

export async function backupOf({ register, photos }: Device, options?: Partial<SaveBackupOptions>) {
  const parts: Uint8Array[] = [];
  const save: SaveBackupOptions['save'] = async ({ chunks }) => {
    for await (const chunk of chunks) parts.push(chunk);
    return 'offered';
  };
  const saved = await saveBackup(register, { photos, save, ...options });
  return { saved, bytes: Buffer.concat(parts), largestChunk: Math.max(...parts.map((part) => part.length)) };
}

export async function restoreInto({ register, photos }: Device, bytes: Uint8Array, options?: Partial<RestoreOptions>) {
  return restoreBackup(register, await checkBackup(fileOf(bytes)), { photos, ...options });
}

export function cachesOf(register: Register) {
  return register.read(async ({ db }) => [
    await db.query('SELECT * FROM schedule ORDER BY id'),
    await db.query('SELECT * FROM lot_state ORDER BY id'),
    await db.query('SELECT * FROM cycle_member'),
  ]);
}
