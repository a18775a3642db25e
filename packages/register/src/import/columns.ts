import type { ColumnMapping, ImportField } from './import.types';

/** The usual names of each column, the surest first. The order of the fields is the template's. */
const HEADINGS: Record<ImportField, string> = {
  site: 'site, plant, facility, installation, asset site, terminal, platform',
  area: 'area, location, plant area, process area, area description, location description, hazardous area, building, room, module, functional location, unit',
  zone: 'zone, area zone, hazardous zone, hazardous area zone, zone classification, area classification, hazardous area classification, area class, classification, hac',
  environment:
    'environment, environmental conditions, environmental severity, environment severity, area environment, env, exposure',
  tagNo:
    'tag, tag id, asset tag, instrument tag, equipment no id, equipment id, equipment no, equipment number, equipment ref, asset id, asset, item id, kks, id, ref, reference',
  description:
    'description, desc, item description, asset description, tag description, service description, service, equipment name, equipment type, equipment',
  protection:
    'protection, protection concept, protection concepts, protection type, type protection, protection method, method protection, protection technique, concept, concepts, ex type, technique',
  epl: 'epl, protection level, atex category',
  likelihood:
    'likelihood, likelihood failure, failure likelihood, likelihood ignition, ignition likelihood, probability, probability failure, probability ignition, pof, lof',
  consequence: 'consequence, consequences, consequence failure, consequence ignition, cof, severity, impact',
  lastDetailedAt:
    'last detailed, last detailed inspection, last detailed insp, last detail inspection, previous detailed inspection, detailed inspection',
  rfidUid: 'rfid uid, rfid, uid, rfid tag, rfid id, rfid tag id, rfid tag uid, tag uid, nfc uid, nfc, nfc id, nfc tag',
  marking:
    'marking, markings, nameplate marking, nameplate, ex code, ex rating, ex classification, certification code, ex string, ex certification, certification',
  eplInferred: 'epl inferred',
  group: 'group, gas group, gas dust group, apparatus group, explosion group, dust group',
  tempClass: 'temp class, temperature class, t class, t rating, temperature rating, temp rating, t code, temp code',
  certNo: 'cert, certificate, certification no, certification number, certificate ref, cert ref',
  manufacturer: 'manufacturer, make, maker, mfr, mfg, oem, brand, vendor',
  model: 'model, model type, type model, part',
  serial: 'serial, s n',
  installedAt: 'installed, installation date, install, commissioned, commissioning, in service date',
  lastInspectionAt:
    'last inspection, last inspected, last insp, previous inspection, inspection date, date inspected, inspected',
  lastInspectionGrade:
    'last inspection grade, last grade, inspection grade, grade inspection, grade last inspection, last inspection type, inspection type, grade',
  status: 'status, service status',
  areaGroup:
    'area group, area gas group, area dust group, area gas dust group, required group, required gas group, zone gas group',
  areaTempClass:
    'area temp class, area temperature class, area t class, required temp class, required temperature class, required t class',
};

export const IMPORT_FIELDS = Object.keys(HEADINGS) as ImportField[];

const FILLER = /\b(equipment|equip|ex|atex|iecex|no|nr|num|number|name|date|at|on|of|the|score|rating|text)\b/g;
const AREA_FIELDS: readonly unknown[] = ['zone', 'areaGroup', 'areaTempClass'];
const AREA_TWINS: Partial<Record<ImportField, ImportField>> = { group: 'areaGroup', tempClass: 'areaTempClass' };
const LONGEST_HEADING = 120;

interface Match {
  field: ImportField;
  rank: number;
}

const MATCHES = new Map<string, Match>(
  IMPORT_FIELDS.flatMap((field) =>
    [field.toLowerCase(), ...HEADINGS[field].split(',')].map((name, rank): [string, Match] => [
      name.replaceAll(' ', ''),
      { field, rank },
    ]),
  ),
);

function matchHeading(heading: string): Match | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const words = heading
    .normalize('NFKC')
    .replace(/\(.*?\)|\[.*?\]|\d ?(-|–|to) ?\d/g, '')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ');
  return MATCHES.get(words.replaceAll(' ', '')) ?? MATCHES.get(words.replace(FILLER, '').replaceAll(' ', ''));
}

/** `above` is the row before the headings, which may hold their first half. */
export function matchColumns(headings: readonly string[], above: readonly string[] = []): ColumnMapping {
  const best = new Map<ImportField, { column: number; rank: number }>();
  let previous: ImportField | undefined;
  headings.forEach((heading, column) => {
    const match = matchHeading(`${above[column] ?? ''} ${heading}`) ?? matchHeading(heading);
    if (!match) return;
    // A group or class that follows the zone is part of the area's classification.
    const field = (AREA_FIELDS.includes(previous) && AREA_TWINS[match.field]) || match.field;
    previous = field;
    if (match.rank < (best.get(field)?.rank ?? Infinity)) best.set(field, { column, rank: match.rank });
  });
  const columns: ColumnMapping = headings.map(() => undefined);
  for (const [field, { column }] of best) columns[column] = field;
  return columns;
}
