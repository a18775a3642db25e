import { addMonths, type Day } from '@hei/shared';
import { createDice, type Dice } from '../../simulation/dice';

/** A plant's own headings. The marking is recognised only by its values, and twelve columns have no built-in field. */
const HEADINGS = [
  ...['Item', 'Plant', 'Process Area', 'Location', 'Haz. Zone', 'Gas Group (Area)', 'T Class (Area)', 'Exposure'],
  ...['Equip Tag No.', 'Service', 'Equipment Type', 'Make', 'Model', 'S/N', 'Plate data', 'Cert No', 'IP', 'Fed From'],
  ...['PoF', 'CoF', 'Status', 'Date Installed', 'Last Detailed Insp.', 'Last Close Insp.', 'Last Visual Insp.'],
  ...['Sat/Unsat', 'Inspected By', 'Open Defects', 'Priority', 'Next Due', 'Loop Sheet', 'P&ID', 'Cable Type', 'Gland'],
  ...['Voltage', 'Rating kW', 'SAP No', 'Owner', 'Warranty Ends', 'Remarks'],
];

const KINDS = [
  ['JB', 'Junction box', 'Junction box', 'Ex eb IIC T6 Gb'],
  ['M', '"A" side pump motor', 'Motor', 'II 2 G EEx de IIB T4'],
  ['PT', 'Discharge pressure, 0–16 bar', 'Pressure transmitter', 'Ex ia IIC T4 Ga'],
  ['LF', 'Floodlight', 'Luminaire', 'Ex nR IIC T4 Gc'],
  ['XV', 'Shut-off valve', 'Solenoid valve', 'Ex s IIC T5'],
] as const;
/** Likelihood, consequence, and the months between inspections that they give in a moderate Zone 1 or 2. */
const RISKS = [
  [2, 2, 36],
  [3, 4, 24],
  [5, 5, 12],
] as const;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MISTAKES = [
  ['Haz. Zone', 'Safe area'],
  ['Equip Tag No.', 'TBA'],
  ['Last Detailed Insp.', '31/02/2021'],
  ['Date Installed', '14/03/2072'],
  ['CoF', '#REF!'],
] as const;

export interface MessyItem {
  /** In the file, counted from 1. */
  row: number;
  /** By heading, as they are meant. Days are ISO. */
  cells: Record<string, string>;
  /** The heading of the cell that must refuse the row. */
  mistake?: string;
  /** Worked out here from how the history was made, and not by the app's rules. Removed items have none. */
  dueOn?: Day;
  isUnsuitable: boolean;
}

/** A Detailed, a Close and a Visual, each one interval after the last. Without the Close, the Visual earns nothing. */
function historyOf(
  dice: Dice,
  today: Day,
  months: number,
  skipsClose: boolean,
): { cells: MessyItem['cells']; dueOn: Day } {
  const dayOfMonth = String(dice.between(1, 28)).padStart(2, '0');
  const visual = addMonths(today.slice(0, 8) + dayOfMonth, -dice.between(1, months + 2));
  const [close, detailed] = [addMonths(visual, -months), addMonths(visual, -2 * months)];
  const priority = dice.chance(6) ? dice.pick(['P1', 'P2', 'P3']) : '';
  const nextDue = addMonths(visual, dice.pick([months, months, months, months - 6, months + 12]));
  const limits = [skipsClose ? close : addMonths(visual, months), nextDue, ...(priority === 'P1' ? [today] : [])];
  const cells = {
    'Date Installed': addMonths(detailed, -1),
    'Last Detailed Insp.': detailed,
    'Last Close Insp.': skipsClose ? '' : close,
    'Last Visual Insp.': visual,
    'Sat/Unsat': priority ? 'Unsat' : 'Sat',
    'Inspected By': dice.pick(['Shift A', 'Contractor', 'Équipe E&I']),
    'Open Defects': priority && dice.pick(['Gland loose', 'Cover bolt missing; label faded']),
    Priority: priority,
    'Next Due': nextDue,
  };
  return { cells, dueOn: limits.sort()[0] as Day };
}

function itemOf(dice: Dice, index: number, today: Day, isComplete: boolean): Omit<MessyItem, 'row'> {
  const area = Math.floor(index / 100);
  const zone = area % 3 === 0 ? 1 : 2;
  const [prefix, service, type, plate] = dice.pick(KINDS);
  const [likelihood, consequence, months] = dice.pick(RISKS);
  const history = historyOf(dice, today, months, !isComplete && dice.chance(3));
  const isRemoved = dice.chance(2);
  const cells: MessyItem['cells'] = {
    Item: String(index + 1),
    Plant: area % 2 === 0 ? 'North Terminal' : 'Jetée Sud',
    'Process Area': `Unit ${area + 1}`,
    Location: `Grid ${dice.pick(['A', 'B', 'C'])}${dice.between(1, 40)}`,
    'Haz. Zone': `Zone ${zone}`,
    'Gas Group (Area)': 'IIB',
    'T Class (Area)': 'T3',
    Exposure: 'Moderate',
    'Equip Tag No.': `${prefix} ${1000 + index}`,
    Service: service,
    'Equipment Type': type,
    Make: `Maker ${dice.between(1, 40)}`,
    Model: `${prefix}-${dice.between(100, 999)}`,
    'S/N': `00${dice.between(1e6, 9e6)}`,
    'Plate data': plate,
    'Cert No': `TEST 09 ATEX ${dice.between(1000, 1400)}X`,
    IP: dice.pick(['IP54', 'IP66']),
    'Fed From': `DB${dice.between(1, 60)}/${dice.between(1, 24)}`,
    PoF: String(likelihood),
    CoF: String(consequence),
    Status: isRemoved ? (isComplete ? 'Removed' : 'Out of service') : dice.pick(['OK', 'In service']),
    ...history.cells,
    'Loop Sheet': `LS-${dice.between(1, 9999)}`,
    'P&ID': `PID-${area}-${dice.between(1, 9)}`,
    'Cable Type': dice.pick(['SWA', 'Braided', 'MICC']),
    Gland: dice.pick(['M20', 'M25', '3/4" NPT']),
    Voltage: dice.pick(['24', '230', '400']),
    'Rating kW': prefix === 'M' ? dice.pick(['7.5', '11', '0.37']) : '',
    'SAP No': `000${4_000_000 + index}`,
    Owner: dice.pick(['Electrical', 'Instruments']),
    'Warranty Ends': addMonths(history.dueOn, dice.between(-60, 60)),
    Remarks: dice.chance(20) ? 'Scaffold needed,\nask the shift lead' : '',
  };
  const [mistake, text] = !isComplete && dice.chance(1) ? dice.pick(MISTAKES) : [];
  if (mistake && text) cells[mistake] = text;
  return { cells, mistake, dueOn: isRemoved ? undefined : history.dueOn, isUnsuitable: prefix === 'LF' && zone === 1 };
}

/** The cell as one of several people typed it. */
function typed(dice: Dice, heading: string, text: string): string {
  const [, year, month = '', day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text) ?? [];
  if (year)
    return dice.pick([
      text,
      `${day}/${month}/${year}`,
      `${day}.${month}.${year}`,
      `${day}-${MONTH_NAMES[Number(month) - 1]}-${year}`,
    ]);
  if (heading === 'Equip Tag No.') return text.replace(' ', dice.pick([' ', '\u00A0', '  ']));
  if (heading === 'Open Defects') return text || dice.pick(['', 'None', '-']);
  return dice.chance(5) ? `${text} ` : text;
}

/**
 * An invented register of 40 columns as a plant keeps one: under a title, with its headings repeated, dates in four
 * forms and stray spaces. Unless `isComplete`, some rows lack a Close and some have a mistake that must refuse them.
 */
export function messyRegister(options: { items: number; seed: number; today: Day; isComplete?: boolean }): {
  rows: string[][];
  items: MessyItem[];
} {
  const dice = createDice(options.seed);
  const rows = [['Hazardous area equipment register, rev. F'], [], HEADINGS];
  const items = Array.from({ length: options.items }, (_, index) => {
    if (index % 1000 === 999) rows.push([], HEADINGS);
    const item = itemOf(dice, index, options.today, options.isComplete ?? false);
    return { ...item, row: rows.push(HEADINGS.map((heading) => typed(dice, heading, item.cells[heading] ?? ''))) };
  });
  rows.push([`Total items: ${options.items}`]);
  return { rows, items };
}
