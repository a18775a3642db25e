import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { listCustomFields, openQuestions } from '..';
import { openTestRegister } from '../testing';
import { importFile, previewFile } from '../testing/test-import';
import { faultsOf } from './plan-history';

const GIVEN = { site: 'Jetty', area: 'Berth', environment: 'harsh', likelihood: '2', consequence: '3' };
const empty = await openTestRegister();
const preview = (file, answers = {}) => previewFile(empty, file, { answers: { ...GIVEN, ...answers } });
const visitsOf = ({ history }) =>
  history.visits.map(({ day, grade, result = '-', inspector = '-' }) => `${day} ${grade} ${result} ${inspector}`);

test.each([
  [
    'French',
    `Établissement;Zone;Zonage ATEX;Ambiance;Repère / Tag;Désignation;Marquage ATEX;N° de série;Probabilité;Gravité;Date du dernier contrôle;Degré d'inspection;Contrôleur;Résultat;Non-conformités;Priorité;Prochain contrôle
Jetty;Berth;Zone 1;Sévère;A;Box;Ex e IIC T6;S1;2;3;1er février 2026;De près;X;Non conforme;Crack;Haute;15 août 2027`,
  ],
  [
    'German',
    `Werk;Bereich;Ex-Zone;Umgebung;BMK;Bezeichnung;Ex-Kennzeichnung;Serien-Nr.;Wahrscheinlichkeit;Auswirkung;Letzte Prüfung;Prüftiefe;Pruefer;Ergebnis;Mängel;Priorität;Nächste Prüfung
Jetty;Berth;1;rau;A;Box;Ex e IIC T6;S1;2;3;1. Februar 2026;Nahprüfung;X;n.i.O.;Crack;hoch;15.08.2027`,
  ],
  [
    'Dutch',
    `Vestiging;Ruimte;Zone;Omgeving;Tagnummer;Omschrijving;Ex-markering;Serienummer;Kans;Gevolg;Inspectiedatum;Inspectiegraad;Inspecteur;Resultaat;Gebreken;Prioriteit;Volgende inspectie
Jetty;Berth;1;zwaar;A;Box;Ex e IIC T6;S1;2;3;1-feb-26;Nauwkeurig;X;Afgekeurd;Crack;Hoog;15-8-2027`,
  ],
  [
    'Norwegian',
    `Anlegg;Område;Sone;Miljø;Tag nr.;Beskrivelse;Ex-merking;Serienr.;Sannsynlighet;Konsekvens;Siste inspeksjon;Inspeksjonsgrad;Utført av;Resultat;Avvik;Prioritet;Neste inspeksjon
Jetty;Berth;Sone 1;Tøft;A;Box;Ex e IIC T6;S1;2;3;1. feb. 2026;Nær;X;Ikke OK;Crack;Høy;15.08.27`,
  ],
  [
    'two rows of English',
    `Site;Area;Area Classification;Environment;Equipment;;;;Risk;;Last Inspection;;;;Defects;;Next Inspection
;;;;Tag;Description;Marking;Serial;Likelihood;Severity;Date;Grade;By;Result;Description;Priority;Date
Jetty;Berth;Z1;Offshore;A;Box;Ex e IIC T6;S1;2;3;Feb 1, 2026;C;X;Unsat;Crack;P1;8/15/2027`,
  ],
])('a register in %s is read whole', async (_, file) => {
  const plan = await previewFile(empty, file);
  expect([plan.problems, plan.notes, openQuestions(plan), [...plan.reading.customFields.values()]]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  const [row] = plan.rows;
  expect(row.place).toEqual({ site: 'Jetty', area: 'Berth', zone: 1, environment: 'harsh' });
  expect(row.changes).toMatchObject({
    tagNo: 'A',
    description: 'Box',
    protection: ['e'],
    serial: 'S1',
    likelihood: 2,
    consequence: 3,
    importedDueOn: '2027-08-15',
  });
  expect(visitsOf(row)).toEqual(['2026-02-01 close fail X']);
  expect(faultsOf(row.history)).toEqual([{ description: 'Crack', severity: 'high', day: '2026-02-01' }]);
});

test.each([
  ['Sigla;Strefa;Targa;Foglio\nPT-1;1;Ex d;LS-1\nPT-2;2;Ex e;LS-1\nPT-3;2;nil;LS-1', 'tagNo zone marking custom'],
  ['Tag;Certification;Data\nA;ATEX;Ex d IIB T4', 'tagNo custom marking'],
  ['Tag;Hazardous Area;Location\nA;Zone 1;Berth', 'tagNo zone area'],
  ['Tag;Status\nA;OK\nB;Out of service', 'tagNo status'],
  ['Tag;Status;Inspected\nA;OK;2026-01-01\nB;Fail;2026-01-01', 'tagNo result lastInspectionAt'],
  ['Tag;Status;Priority;Close Date;Type\nA;Overdue;High;2026-01-01;3051S', 'tagNo custom custom custom custom'],
  ['Tag;Visual;Close;Detailed\nA;12;24;X', 'tagNo custom custom custom'],
  [
    'Tag;Date;Grade;Glands;Earthing;Result\nA;2026-01-01;V;Pass;Pass;Pass',
    'tagNo lastInspectionAt lastInspectionGrade custom custom result',
  ],
  [
    'Tag;Inspection Date;Type;Defect;Severity;Due Date;Status\nA;2026-01-01;Close;Crack;2;2026-02-01;Open',
    'tagNo lastInspectionAt lastInspectionGrade defects severity custom defectStatus',
  ],
  ['Tag;Last Inspection;Last Inspection Date\nA;Close;2026-01-01', 'tagNo lastInspectionGrade lastInspectionAt'],
])('values decide what the columns of %j are', async (file, uses) => {
  expect((await preview(file)).reading.layout.columns.join(' ')).toBe(uses);
});

test('each grade may have its own result and inspector, under a merged heading', async () => {
  const rows = [
    ['Tag', 'Zone', 'Marking', 'Detailed', null, null, 'Close', null, null],
    [null, null, null, 'Date', 'Result', 'By', 'Date', 'Result', 'By'],
    ['A', 1, 'Ex d', new Date('2022-03-01'), 'Sat', 'X', new Date('2024-03-01'), 'Unsat', 'Y'],
  ];
  const merges = [0, 1, 2].map((column) => ({ startRow: 0, endRow: 1, startCol: column, endCol: column }));
  const plan = await preview(await writeXlsx({ sheets: [{ name: 'A', rows, merges }] }));
  expect(visitsOf(plan.rows[0])).toEqual(['2022-03-01 detailed pass X', '2024-03-01 close fail Y']);
  expect(openQuestions(plan)).toMatchObject([{ field: 'severity' }]);
});

test('a file’s own words are refused until the person says what they mean', async () => {
  const file = 'Tag;Zone;Environment;Likelihood;Marking;Defects;Priority\nA;Class I Div 2;Outdoor;High;Ex d;Crack;B';
  expect((await preview(file)).problems.map(({ field }) => field)).toEqual(['zone', 'environment', 'likelihood']);
  const meanings = { 'zone=class i div 2': '2', 'environment=outdoor': 'moderate', 'likelihood=high': '5' };
  expect(openQuestions(await preview(file, meanings))).toMatchObject([{ field: 'severity' }]);
  expect((await preview(file, { ...meanings, 'severity=b': 'medium' })).rows).toMatchObject([
    {
      place: { zone: 2, environment: 'moderate' },
      changes: { likelihood: 5 },
      history: { faults: [{ severity: 'medium', day: '2027-01-06' }] },
    },
  ]);
});

test('chosen columns and meanings are remembered for the next file with those headings', async () => {
  const register = await openTestRegister();
  const headings = 'Tag;Zone;Marking;Chance;Cost';
  const columns = ['tagNo', 'zone', 'marking', 'likelihood', undefined];
  await importFile(register, `${headings}\nA;1;Ex d;Often;9`, {
    columns,
    answers: { ...GIVEN, 'likelihood=often': '5' },
  });
  const next = await previewFile(register, `Rev. B\n${headings}\nB;1;Ex d;Often;9`, { answers: GIVEN });
  expect([next.reading.layout.columns, next.rows[0].changes.likelihood]).toEqual([columns, 5]);
});

test('blank places are taken from above only when the person says so, and never from another area', async () => {
  const file = 'Site;Area;Zone;Tag;Marking\nJetty;Berth;1;A;Ex d\n;;;B;ditto\n;Store;;C;Ex d';
  expect((await preview(file)).counts.refused).toBe(2);
  const plan = await preview(file, { fillDown: 'yes' });
  expect(plan.rows[1]).toMatchObject({
    place: { site: 'Jetty', area: 'Berth', zone: 1 },
    changes: { marking: 'Ex d' },
  });
  expect(plan.problems).toMatchObject([{ row: 4, field: 'zone' }]);
});

test('missing risk scores can be given by zone, area or type', async () => {
  const file =
    'Area;Zone;Tag;Description;Marking;Consequence\nBerth;1;A;Pump motor;Ex d;\nBerth;2;B;Floodlight;Ex d;\nStore;2;C;Lamp;Ex d;1';
  const answers = {
    likelihoodBy: 'type',
    'likelihood:Motor': '4',
    consequenceBy: 'zone',
    'consequence:Zone 1': '5',
    'consequence:Zone 2': '3',
  };
  const scoresOf = async (more) =>
    (await preview(file, { ...answers, ...more })).rows.map(
      ({ changes }) => `${changes.likelihood}×${changes.consequence}`,
    );
  expect(openQuestions(await preview(file, answers))).toMatchObject([{ field: 'likelihood' }]);
  expect(await scoresOf({ 'likelihood:Luminaire': '1' })).toEqual(['4×5', '1×3', '1×1']);
  expect(await scoresOf({ likelihoodBy: 'area', 'likelihood:Berth': '3', 'likelihood:Store': '2' })).toEqual([
    '3×5',
    '3×3',
    '2×1',
  ]);
});

test('other columns become custom fields of their kind, and a cell that cannot be read is kept as written', async () => {
  const register = await openTestRegister();
  const rows = Array.from(
    { length: 10 },
    (_, at) => `T${at};1;Ex d;${at ? 'T4' : 'hot'};7,${at};00${at};2${at}/03/2030;${at % 2 ? 'East' : 'West'};Mar 2019`,
  );
  const plan = await importFile(
    register,
    ['Tag;Zone;Marking;T Class;kW;Code;Warranty;Crew;Installed', ...rows].join('\n'),
    { answers: GIVEN },
  );
  const fields = await listCustomFields(register);
  expect(fields.map(({ id, name, kind, options }) => [name, kind, plan.rows[0].changes[id], options])).toEqual([
    ['Code', 'text', '000', undefined],
    ['Crew', 'choice', 'West', ['East', 'West']],
    ['kW', 'number', '7.0', undefined],
    ['T Class (as written)', 'text', 'hot', undefined],
    ['Warranty', 'date', '2030-03-20', undefined],
  ]);
  expect(plan.rows[0].changes.installedAt).toBe('2019-03-01');
  expect(plan.notes.filter(({ row }) => row === 2).map(({ message }) => message)).toEqual([
    'T Class “hot”: Use T1 to T6. The text is kept in a custom field.',
    'Installed “Mar 2019”: It has no day, so the earliest possible is taken.',
  ]);
});

test('look-alike tags are one tag, a placeholder is none, and TOTAL 1 can be one', async () => {
  const tags = ['PT\u00A0101', 'PT 101', 'PT  101\u200B', 'TBA', '-', 'TOTAL 1'];
  const plan = await preview(['Tag;Zone;Marking', ...tags.map((tag) => `${tag};1E+00;Ex d`)].join('\n'));
  expect(plan.rows.map(({ changes, place }) => [changes.tagNo, place.zone])).toEqual([
    ['PT 101', 1],
    ['TOTAL 1', 1],
  ]);
  expect(plan.problems.map(({ code }) => code)).toEqual(['duplicate-tag', 'duplicate-tag', 'missing', 'missing']);
});

test('the newer built-in fields are read', async () => {
  const plan = await preview(
    'Tag;Zone;Marking;T Rating;Ambient;Fixed/Portable;IP Rating;Area Ambient\nA;21;Ex tb IIIC Db;T85°C;-20°C to +55°C;Portable;IP66;-10...40',
  );
  expect(plan.rows[0].changes).toMatchObject({
    surfaceTemp: 85,
    ambientMin: -20,
    ambientMax: 55,
    movable: 'yes',
    ipRating: 'IP66',
  });
  expect(plan.places.edits[1].fields).toMatchObject({ ambientMin: -10, ambientMax: 40 });
});
