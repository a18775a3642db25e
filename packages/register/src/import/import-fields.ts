import { EQUIPMENT_FIELD, EQUIPMENT_FIELDS, t, type EquipmentFieldName, type Grade } from '@hei/shared';
import type { ImportField, OtherCells } from './import.types';

/** The usual English names of the columns that are no equipment field, the surest first. */
const OTHER_HEADINGS: Record<keyof OtherCells, string> = {
  site: 'site, plant, facility, installation, asset site, terminal, platform, rig, vessel',
  area: 'area, plant area, process area, area description, location, location description, hazardous area, building, room, module, functional location, unit, process unit, deck, compartment',
  zone: 'zone, area zone, hazardous zone, hazardous area zone, zone classification, area classification, hazardous area classification, area class, classification, hac, gas zone, dust zone, zone div, zone division, zoning, haz zone, haz area, class div, class division',
  environment:
    'environment, environmental conditions, environmental severity, environment severity, area environment, env, exposure',
  areaGroup:
    'area group, area gas group, area dust group, area gas dust group, required group, required gas group, zone gas group',
  areaTempClass:
    'area temp class, area temperature class, area t class, required temp class, required temperature class, required t class',
  areaMaxSurfaceTemp: 'surface temp limit, dust temp limit, max permitted surface temp, max allowed surface temp',
  areaAmbientMin: 'site ambient min',
  areaAmbientMax: 'site ambient max',
  areaAmbient: 'site ambient, site ambient range',
  ambient: 'ambient range, ambient temp, ambient temperature, ambient temp range, ambient temperature range, tamb, ta',
  // The dates of inspections are recognised by their words, in history-headings.ts.
  lastVisualAt: '',
  lastCloseAt: '',
  lastDetailedAt: '',
  lastInspectionAt: '',
  nextDueAt: '',
  nextGrade: 'next inspection grade, grade due, due grade, next inspection type',
  lastInspectionGrade:
    'last inspection grade, last grade, inspection grade, grade inspection, grade last inspection, last inspection type, inspection type, type inspection, insp type, insp grade, inspection level, grade',
  result:
    'results, inspection result, last result, last inspection result, overall result, pass fail, p f, sat unsat, outcome, inspection outcome, verdict, compliant, compliance, inspection status, condition',
  inspector:
    'inspected by, last inspected by, last inspector, insp by, examined by, checked by, surveyor, technician, by',
  defects:
    'open defects, open faults, defect, defect description, defects description, description defect, defects found, defect details, outstanding defects, faults, fault, fault description, faults found, deficiencies, deficiency, non conformances, non conformance, non conformity, non conformities, anomalies, anomaly, punch items, findings, finding',
  severity:
    'defect severity, fault severity, defect priority, fault priority, defect category, fault category, defect cat, defect class, repair priority, action priority, priority, priority code, prio',
  defectStatus: 'fault status, action status, repair status, closed out, date closed, closed, rectified, repaired',
  visualResult: '',
  closeResult: '',
  detailedResult: '',
  visualInspector: '',
  closeInspector: '',
  detailedInspector: '',
  lastEditedAt: '',
};

export const GRADE_FIELDS = {
  visual: { day: 'lastVisualAt', result: 'visualResult', inspector: 'visualInspector' },
  close: { day: 'lastCloseAt', result: 'closeResult', inspector: 'closeInspector' },
  detailed: { day: 'lastDetailedAt', result: 'detailedResult', inspector: 'detailedInspector' },
} as const satisfies Record<Grade, Record<string, ImportField>>;

export const INSPECTION_DATE_FIELDS = ['lastVisualAt', 'lastCloseAt', 'lastDetailedAt', 'lastInspectionAt'] as const;

export function isInspectionDate(field: ImportField): boolean {
  return INSPECTION_DATE_FIELDS.some((known) => known === field);
}

/** The first release's template, whose columns keep their places. */
const FIRST_FIELDS =
  'site area zone environment tagNo description protection epl likelihood consequence lastDetailedAt rfidUid marking eplInferred group tempClass certNo manufacturer model serial installedAt lastInspectionAt lastInspectionGrade status areaGroup areaTempClass';

export const IMPORTED_EQUIPMENT_FIELDS = EQUIPMENT_FIELDS.filter(
  ({ kind, headings }) => kind !== 'special' || headings,
);

export const IMPORT_FIELDS = [
  ...new Set([
    ...FIRST_FIELDS.split(' '),
    ...IMPORTED_EQUIPMENT_FIELDS.map(({ name }) => name),
    ...Object.keys(OTHER_HEADINGS),
  ]),
] as ImportField[];

/** Other ways to give what the template's columns hold. */
const NOT_IN_TEMPLATE: readonly ImportField[] = [
  ...Object.values(GRADE_FIELDS).flatMap(({ result, inspector }) => [result, inspector]),
  'ambient',
  'areaAmbient',
  'lastEditedAt',
];
export const TEMPLATE_FIELDS = IMPORT_FIELDS.filter((field) => !NOT_IN_TEMPLATE.includes(field));

/** An export's last columns. The app works these out, so an import leaves them out. */
export const WORKED_OUT_COLUMNS = [
  'lot',
  'riskScore',
  'band',
  'intervalMonths',
  'dueStatus',
  'suitability',
  'suitabilityReason',
  'deferredUntil',
] as const;

/** Its heading in the template and in exports. Most registers use a plain "Location" for the area. */
export function columnName(field: string): string {
  return field === 'location' ? 'locationDetail' : field;
}

export function isEquipmentField(field: ImportField): field is EquipmentFieldName {
  return field in EQUIPMENT_FIELD;
}

export function importFieldLabel(field: ImportField): string {
  return isEquipmentField(field) ? EQUIPMENT_FIELD[field].label : t(`importing.field.${field}`);
}

export function englishHeadings(field: ImportField): string {
  return isEquipmentField(field) ? EQUIPMENT_FIELD[field].headings : OTHER_HEADINGS[field];
}
