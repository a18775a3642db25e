import { z } from 'zod';
import { t } from '../i18n';
import { CONCEPTS } from './vocabulary.types';

export const MAX_TAG_LENGTH = 40;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_LOT_MEMBERS = 5000;
/** A copy that is older than its record's lineage reaches is taken for a conflict, which loses nothing. */
export const MAX_LINEAGE = 50;

export const ID_PATTERN = /^[\w:-]{1,120}$/;
export const idSchema = z.string().regex(ID_PATTERN);
export const instantSchema = z.iso.datetime({ precision: 3 });
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const uidSchema = z.string().regex(/^E0[0-9A-F]{14}$/, t('validation.uid'));
// The bounds catch a mistyped year, and keep every computed due date at four digits.
export const daySchema = z.iso
  .date({ error: t('validation.day'), abort: true })
  .regex(/^(19|2\d)/, t('validation.day'));

export function text(max: number): z.ZodString {
  return z.string(t('validation.required')).trim().max(max, t('validation.tooLong', { max }));
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, t('validation.required'));
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = t('validation.wholeNumber', { min, max });
  return z.number(message).int(message).min(min, message).max(max, message);
}

function numberBetween(min: number, max: number): z.ZodNumber {
  const message = t('validation.numberBetween', { min, max });
  return z.number(message).min(min, message).max(max, message);
}

// Both are in °C.
export const surfaceTempSchema = numberBetween(20, 999);
export const ambientSchema = numberBetween(-100, 300);

export function oneOf<const Values extends readonly (string | number)[]>(values: Values): z.ZodLiteral<Values[number]> {
  return z.literal(values, t('validation.choose'));
}

export const personText = text(MAX_NAME_LENGTH);
export const noteText = text(MAX_NOTE_LENGTH);
export const conceptList = z.array(oneOf(CONCEPTS)).min(1, t('validation.chooseConcept')).max(CONCEPTS.length);
