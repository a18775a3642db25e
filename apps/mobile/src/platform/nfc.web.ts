import type { Nfc } from './nfc.types';

/** Desktop browsers cannot reach an NFC reader. */
export const nfc: Nfc | undefined = undefined;
