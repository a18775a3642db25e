import { uidSchema } from '../types/fields';

export type UidSource = 'android' | 'ios' | 'typed';

/** One stored form, or two when the input does not show its byte order. The form as given comes first. */
export type UidReadings = [] | [string] | [string, string];

/** What labels and reader software put around the bytes. A document may have turned a hyphen into another dash. */
const SEPARATORS = /\b0x|[\s:,\u2010-\u2015-]/gi;

function reverseBytes(hex: string): string {
  return hex.split(/(..)/).reverse().join('');
}

/**
 * The stored forms (16 uppercase hex characters, E0 first) that a read may stand for; none if it is no ISO 15693 UID.
 * A phone's byte order comes from its platform and never from where the E0 is: real UIDs have E0 at both ends.
 */
export function readUid(source: UidSource, read: string): UidReadings {
  const given = read.replace(SEPARATORS, '').toUpperCase();
  const reversed = reverseBytes(given);
  const orders = { android: [reversed], ios: [given], typed: [given, reversed] }[source];
  return [...new Set(orders)].filter((uid) => uid.startsWith('E0') && uidSchema.safeParse(uid).success) as UidReadings;
}

/** In pairs, as it is printed on a tag's label. */
export function formatUid(uid: string): string {
  return uid.replace(/(..)(?=.)/g, '$1 ');
}
