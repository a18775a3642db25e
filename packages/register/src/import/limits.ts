import { Refusal, t } from '@hei/shared';

const MEGABYTE = 1024 * 1024;

/** Columns further right are not read. */
export const MAX_COLUMNS = 256;

export const LIMITS = {
  fileMegabytes: 50,
  unpackedMegabytes: 200,
  /** For .xls and .ods files on a phone, since their readers cannot pause. */
  unpausedMegabytes: 2,
  sheets: 50,
  rows: 200_000,
  cells: 10_000_000,
};

export function refuseOver(limit: keyof typeof LIMITS, amount: number): void {
  const max = LIMITS[limit];
  if (amount > max) throw new Refusal([{ code: 'too-large', message: t(`importing.tooLarge.${limit}`, { max }) }]);
}

export function megabytes(bytes: number): number {
  return bytes / MEGABYTE;
}
