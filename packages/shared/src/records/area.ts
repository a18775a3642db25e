import type { z } from 'zod';
import { t } from '../i18n';
import { ambientSchema, idSchema, MAX_NAME_LENGTH, oneOf, requiredText, surfaceTempSchema } from '../types/fields';
import { DUST_GROUPS, ENVIRONMENTS, GAS_GROUPS, TEMP_CLASSES, ZONES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const areaSchema = envelopeSchema.extend({
  siteId: idSchema,
  name: requiredText(MAX_NAME_LENGTH),
  zone: oneOf(ZONES),
  environment: oneOf(ENVIRONMENTS),
  gasGroup: oneOf(GAS_GROUPS).optional(),
  dustGroup: oneOf(DUST_GROUPS).optional(),
  tempClass: oneOf(TEMP_CLASSES).optional(),
  /** For dust: the hottest surface allowed, in °C, with the safety margins already taken off. */
  maxSurfaceTemp: surfaceTempSchema.optional(),
  ambientMin: ambientSchema.optional(),
  ambientMax: ambientSchema.optional(),
});
export type Area = z.infer<typeof areaSchema>;

/** One name can stand for several areas, so this says which: "North Works › Tank Farm (Zone 1, harsh)". */
export function areaLabel({ name, zone, environment }: Area, siteName: string): string {
  return t('places.areaLabel', {
    site: siteName,
    area: name,
    zone,
    environment: t(`terms.environment.${environment}`).toLowerCase(),
  });
}

export const areaType: RecordType<Area> = {
  schema: areaSchema,
  merge: { kind: 'editable', groups: [['ambientMin', 'ambientMax']] },
  plural: 'areas',
  kindName: (count) => t('records.area.kind', { count }),
  name: ({ name }) => name,
  title: (name) => t('records.area.title', { name }),
  refersTo: { siteId: 'site' },
  foundBy: ['siteId'],
  affects: ({ id }) => [{ scope: 'area', id }],
  photos: () => [],
};
