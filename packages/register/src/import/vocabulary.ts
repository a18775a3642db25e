import type { Environment, Equipment, Grade, Severity } from '@hei/shared';
import type { Result } from './import.types';

// What registers write in their cells, in English, French, German, Dutch, Norwegian and Spanish, as `plainWords` gives it.

/**
 * The first that matches holds. An `assumed` meaning is only the likely one, so the preview offers to change it. One
 * that is `asked` would be unsafe if it were wrong, so nothing loads until the person has chosen.
 */
export type Vocabulary<Value> = [value: Value, words: RegExp, certainty?: 'assumed' | 'asked'][];

const exactly = (words: string): RegExp => new RegExp(`^(?:${words})$`);
const startingWith = (words: string): RegExp => new RegExp(`^(?:${words})\\b`);

export const GRADE_WORDS: Record<Grade, string> = {
  visual: 'vis|visual|visue+l+e?|sicht(?:prue?fung)?',
  close:
    'close(?: visual)?|(?:de )?pres|rapprochee?|nah(?:prue?fung)?|nauwkeurige?|naer(?:inspeksjon|kontroll)?|noyaktig|cercana',
  detailed: 'det|detail(?:ed|lee?|prue?fung|liert)?|gedetailleerde?|detaljert|detallada',
};
const BESIDE_A_GRADE = 'inspection|insp|inspectie|inspeksjon|periodic|initial|sample|[vcd]';
const gradeCell = (grade: Grade): RegExp =>
  exactly(`(?:(?:${BESIDE_A_GRADE}) )*(?:${GRADE_WORDS[grade]}|${grade[0]})(?: (?:${BESIDE_A_GRADE}))*`);

export const GRADE_NAMES: Vocabulary<Grade> = [
  ['visual', gradeCell('visual')],
  ['close', gradeCell('close')],
  ['detailed', gradeCell('detailed')],
  ['detailed', exactly('initiale?|initial inspection|erstprufung|initieel'), 'assumed'],
];

export const RESULT_NAMES: Vocabulary<Result | undefined> = [
  [undefined, exactly('pending')],
  [
    'not-done',
    startingWith(
      'not (?:(?:yet )?inspected|done|found|accessible)|no access|inaccessible|(?:unable to|could not) inspect|non (?:verifie|controle)e?|nicht geprue?ft',
    ),
  ],
  [
    'fail',
    startingWith(
      'fail(?:ed|ure)?|unsat(?:isfactory)?|unacceptable|reject(?:ed)?|defective|faulty|defects? found|nok|(?:not|non) ?(?:ok|sat\\w*|compliant|conform\\w*|accept\\w*)|n i o|nio|nicht (?:bestanden|in ordnung|i o|ok)|(?:mit )?(?:(?:geringe|leichte|erhebliche|schwere|gefahrliche)n? )?mangel(?:haft|n)?|no (?:apto|conforme)|desfavorable|afgekeurd|afkeur|niet (?:ok|akkoord|in orde)|voldoet niet|ikke (?:ok|godkjent)|underkjent|avvik|defavorable',
    ),
  ],
  ['fail', exactly('f|nc|ko|u s|[✗✘]')],
  [
    'pass',
    exactly(
      'p|pass(?:ed)?|ok(?:ay)?|sat(?:isfactory|isfaisant)?|good|accept(?:ed|able)?|compliant|conforme?s?|no defects?|ras|bon|favorable|i ?o|in ordnung|bestanden|mangelfrei|ohne mangel|goed(?:gekeurd)?|akkoord|in orde|voldoet|godkjent|apto|[✓✔]',
    ),
  ],
  ['pass', startingWith('pass(?:ed)? w(?:ith)?'), 'assumed'],
];

export const SEVERITY_NAMES: Vocabulary<Severity> = [
  [
    'high',
    exactly(
      '(?:\\w\\d? )?(?:h|high|critical|urgent|immediate|haute?|elevee?|critique|hoch|kritisch|hoog|kritiek|hoy|kritisk)',
    ),
  ],
  ['medium', exactly('(?:\\w\\d? )?(?:m|med|medium|moderate|moyen(?:ne)?|mittel|midden|gemiddeld|middels?)')],
  ['low', exactly('(?:\\w\\d? )?(?:l|low|minor|bas(?:se)?|faible|mineure?|niedrig|gering|laag|lav)')],
  ['high', exactly('major|majeure?|serious|(?:p|prio|priority) ?[01]'), 'assumed'],
  ['medium', exactly('(?:p|prio|priority) ?2'), 'assumed'],
  ['low', exactly('(?:p|prio|priority) ?[345]'), 'assumed'],
];

export const NO_DEFECT = exactly(
  '0|n|no|non|ok|(?:no|nil|none)(?: (?:open|defects?|faults?|findings?|issues?|found|noted|observed|reported))+|r ?a ?s|aucune?|neant|nein|(?:keine|ohne)(?: mangel| befund)?|nee|geen(?: gebreken| afwijkingen)?|nei|ingen(?: avvik| feil)?',
);

export const DEFECT_STATUS_NAMES: Vocabulary<'open' | 'closed'> = [
  [
    'closed',
    exactly(
      'closed(?: out)?|complete[d]?|done|fixed|rectified|repaired|cleared|resolved|soldee?|levee?|behoben|erledigt|hersteld|opgelost|lukket|utbedret',
    ),
  ],
  ['open', exactly('open|outstanding|pending|in progress|overdue|ouverte?|en cours|offen|apen')],
];

export const ENVIRONMENT_NAMES: Vocabulary<Environment> = [
  ['benign', exactly('benign|benin|benigne|mild|gunstig')],
  [
    'moderate',
    exactly('moderate|moderee?|moderat|normale?|normaal|medium|moyen(?:ne)?|massig|mittel|matig|gematigd|middels'),
  ],
  [
    'harsh',
    exactly(
      'harsh|severe|ag+res+i(?:ve?|e?f)|corrosi(?:ve|e?f)|offshore|marine|rauh?|korrosiv|zwaar|hardt?|tofft?|toft|krevende',
    ),
  ],
];

export const STATUS_NAMES: Vocabulary<Equipment['status']> = [
  [
    'active',
    exactly(
      'active|ok|in (?:service|use|operation|betrieb|bedrijf|gebruik)|installed|operational|operating|running|live|en service|actif|aktiv|actief|i drift',
    ),
  ],
  [
    'removed',
    exactly(
      'removed(?: from service)?|decommissioned|scrapped|demolished|retired|deposee?|demontee?|demontiert|ausgebaut|verwijderd|gedemonteerd|fjernet|demontert',
    ),
  ],
  [
    'removed',
    exactly(
      'out of (?:service|use)|oos|not in (?:service|use)|inactive|hors service|ausser betrieb|stillgelegt|buiten (?:bedrijf|gebruik)|ute av drift',
    ),
    'asked',
  ],
  // These can be switched on again at any time.
  ['active', exactly('spare|stand ?by|isolated|mothballed|reserve|under repair'), 'assumed'],
  ['active', startingWith('ok|in service'), 'assumed'],
];

const YES = 'y|yes|true|1|x|oui|ja';
const NO = 'n|no|false|0|non|nein|nee|nei';
export const YES_OR_NO: Vocabulary<boolean> = [
  [true, exactly(YES)],
  [false, exactly(NO)],
];

export const MOVABLE_NAMES: Vocabulary<Equipment['movable'] | 'no'> = [
  ['opened-often', /opened often|(?:often|frequently) opened/],
  ['yes', exactly(`${YES}|move?able|(?:trans)?portable|mobile?|hand ?held|ortsveranderlich|verplaatsbaar|flyttbart?`)],
  ['no', exactly(`${NO}|fixed?|stationary|permanent|ortsfest|vast|fast`)],
];

/** "Motor junction box" is a box and "level switch" an instrument, so the order matters. */
export const TYPE_NAMES: Vocabulary<Equipment['type']> = [
  ['junction-box', /\bjb\b|(?:junction|terminal|marshalling) box|boite|klemm|verteiler|lasdoos|koblingsboks/],
  ['signal', /beacon|sounder|horn|siren|speaker|strobe|hupe|blitz/],
  [
    'instrument',
    /instrument|transmit|transmet|sensor|detect|detektor|gauge|analy[sz]|meter\b|probe|thermo|\brtd\b|capteur|sonde|messumformer|opnemer|(?:level|pressure|flow|limit|temperature|proximity) switch/,
  ],
  ['actuator', /valve|actuator|solenoid|positioner|\b[sm]ov\b|vanne|ventil\b|stellantrieb|klep/],
  ['panel', /panel|paneel|cabinet|board|switchgear|armoire|coffret|schrank|tavle|skap/],
  [
    'control-station',
    /switch|station|button|isolator|\blcs\b|stop\b|interrupteur|bouton|schalter|taster|schakelaar|bryter/,
  ],
  ['luminaire', /light|lumina|lamp|eclairage|projecteur|leuchte|armatu|verlichting|\blys/],
  ['heater', /heat|chauff|heiz|verwarming|varme/],
  ['socket', /socket|plug|receptacle|prise|steck|contactdoos|stikk/],
  ['motor', /motor|moteur|pump|pompe?\b|\bfan\b|ventilat/],
];
