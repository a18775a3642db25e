import { CONCEPTS, t, type Area, type Equipment } from '@hei/shared';
import type { Option } from '../fields/Choices';

function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function dotted(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function zoneName(area: Pick<Area, 'zone'> | undefined): string | undefined {
  return area && unbroken(t('terms.zone', { zone: area.zone }));
}

/** Such as "Ex d e". */
export function conceptCodes({ protection }: Pick<Equipment, 'protection'>): string {
  return unbroken(t('equipment.concepts', { codes: protection.join(' ') }));
}

export const CONCEPT_OPTIONS = CONCEPTS.map((code) => ({
  value: code,
  label: t('equipment.concept', { code, name: t(`terms.concept.${code}`) }),
}));

/** For values that are their own names, such as T4. */
export function plainOptions<Value extends string | number>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}
