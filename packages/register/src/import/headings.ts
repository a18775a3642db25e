import type { ImportField } from './import.types';

/** The usual names of each column, the surest first. The order of the fields is the template's. */
const HEADINGS: Record<ImportField, string> = {
  site: 'site, plant, facility, installation, asset site, terminal, platform',
  area: 'area, location, plant area, process area, area description, location description, hazardous area, building, room, module, functional location, unit',
  zone: 'zone, area zone, hazardous zone, hazardous area zone, zone classification, area classification, hazardous area classification, area class, classification, hac, gas zone, dust zone, zone div, zone division, zoning',
  environment:
    'environment, environmental conditions, environmental severity, environment severity, area environment, env, exposure',
  tagNo:
    'tag, tag id, asset tag, instrument tag, equipment no id, equipment id, equipment no, equipment number, equipment ref, asset id, asset, item id, kks, id, ref, reference',
  description:
    'description, desc, item description, asset description, tag description, service description, service, equipment name, equipment type, equipment',
  protection:
    'protection, protection concept, protection concepts, protection type, type protection, protection method, method protection, protection technique, concept, concepts, ex type, technique, explosion protection, protection code, protection grp, ex method',
  epl: 'epl, protection level, atex category, atex cat, ex category, gas epl, dust epl',
  likelihood:
    'likelihood, likelihood failure, failure likelihood, likelihood ignition, ignition likelihood, probability, probability failure, probability ignition, pof, lof',
  consequence: 'consequence, consequences, consequence failure, consequence ignition, cof, severity, impact',
  lastDetailedAt:
    'last detailed, last detailed inspection, last detailed insp, last detail inspection, last inspection detailed, previous detailed inspection, detailed inspection',
  rfidUid: 'rfid uid, rfid, uid, rfid tag, rfid id, rfid tag id, rfid tag uid, tag uid, nfc uid, nfc, nfc id, nfc tag',
  marking:
    'marking, markings, nameplate marking, gas marking, dust marking, nameplate, ex code, ex rating, ex classification, certification code, ex string, ex certification, certification',
  eplInferred: 'epl inferred',
  group: 'group, gas group, gas dust group, apparatus group, explosion group, dust group, gas grp',
  tempClass: 'temp class, temperature class, t class, t rating, temperature rating, temp rating, t code, temp code',
  certNo: 'cert, certificate, certification no, certification number, certificate ref, cert ref',
  manufacturer: 'manufacturer, make, maker, mfr, mfg, oem, brand, vendor',
  model: 'model, model type, type model, part',
  serial: 'serial, s n',
  installedAt:
    'installed, installation date, date of installation, install, commissioned, commissioning, in service date',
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
const RANGE = /(\d+) ?(?:-|–|to) ?(\d+)/;
const LONGEST_HEADING = 120;

export interface Match {
  field: ImportField;
  /** The lower, the surer. */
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

function lookUp(heading: string): Match | undefined {
  const words = heading.replace(/[^a-z\d]+/g, ' ');
  return MATCHES.get(words.replaceAll(' ', '')) ?? MATCHES.get(words.replace(FILLER, '').replaceAll(' ', ''));
}

export function matchHeading(heading: string): Match | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const text = heading.normalize('NFKC').toLowerCase();
  const match = lookUp(text) ?? lookUp(text.replace(/\(.*?\)|\[.*?\]/g, '').replace(RANGE, ''));
  // The top of a scale of 1 to 3 would read as the middle of ours.
  const [, , top = '5'] = RANGE.exec(text) ?? [];
  const isScore = match?.field === 'likelihood' || match?.field === 'consequence';
  return isScore && top !== '5' ? undefined : match;
}
