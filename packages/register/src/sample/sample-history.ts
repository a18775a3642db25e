import { BELT_SWITCH_TAGS, FLOODLIGHT_TAGS, JUNCTION_BOX_TAGS, METER_TAGS, MILL, TERMINAL } from './sample-sites';
import type { SampleEvent } from './sample.types';

const BOXES = 'Tank farm junction boxes';
const SWITCHES = 'Conveyor belt switches';

/** Oldest first. */
export const SAMPLE_HISTORY: SampleEvent[] = [
  { daysAgo: 795, does: 'file-papers' },
  {
    daysAgo: 790,
    does: 'make-lot',
    lot: BOXES,
    site: TERMINAL.name,
    tags: JUNCTION_BOX_TAGS,
    samplePercent: 50,
    intervalMonths: 12,
  },
  { daysAgo: 450, does: 'sample', lot: BOXES },
  { daysAgo: 448, does: 'inspect', tags: [...JUNCTION_BOX_TAGS.slice(0, 3), 'LT-1201'], grade: 'close' },
  { daysAgo: 240, does: 'inspect', tags: METER_TAGS.slice(0, 3), grade: 'close' },
  { daysAgo: 200, does: 'inspect', tags: METER_TAGS.slice(3, 7), grade: 'close' },
  { daysAgo: 165, does: 'inspect', tags: METER_TAGS.slice(7), grade: 'close' },
  { daysAgo: 90, does: 'sample', lot: BOXES },
  { daysAgo: 88, does: 'inspect', tags: JUNCTION_BOX_TAGS.slice(3), grade: 'close' },
  {
    daysAgo: 88,
    does: 'inspect',
    tags: ['LT-1201'],
    grade: 'visual',
    finding: { checkId: 'i-labelling', note: 'The blue circuit marker has come off the cable.' },
  },
  {
    daysAgo: 82,
    does: 'inspect',
    tags: ['M-1111'],
    grade: 'close',
    finding: { checkId: 'entries-tight', note: 'The supply cable gland turns by hand.' },
  },
  { daysAgo: 75, does: 'sign-off' },
  {
    daysAgo: 70,
    does: 'ease-lot',
    lot: BOXES,
    intervalMonths: 36,
    reason: 'Two yearly samples were clean, so the boxes go back to the interval for their risk.',
  },
  {
    daysAgo: 40,
    does: 'make-lot',
    lot: 'Loading bay floodlights',
    site: TERMINAL.name,
    tags: FLOODLIGHT_TAGS,
    samplePercent: 20,
    intervalMonths: 36,
  },
  {
    daysAgo: 26,
    does: 'inspect',
    tags: ['M-2210'],
    grade: 'close',
    finding: { checkId: 't-dust-layer', note: 'About 8 mm of flour on the cooling fins.' },
  },
  {
    daysAgo: 20,
    does: 'make-lot',
    lot: SWITCHES,
    site: MILL.name,
    tags: BELT_SWITCH_TAGS,
    samplePercent: 30,
    intervalMonths: 24,
  },
  {
    daysAgo: 12,
    does: 'inspect',
    tags: ['PT-3102'],
    grade: 'close',
    finding: { checkId: 'circuit-label', note: 'The label has faded and cannot be read.' },
  },
  {
    daysAgo: 10,
    does: 'defer',
    tag: 'XV-3103',
    days: 45,
    reason: 'The valve can only be reached once the compressor is shut down.',
    precautions: 'A gas test at the valve on each shift.',
  },
  { daysAgo: 5, does: 'sample', lot: SWITCHES },
  { daysAgo: 5, does: 'pack', name: 'Mill switches', tags: [...BELT_SWITCH_TAGS.slice(0, 3), 'LS-2102'], days: 14 },
  { daysAgo: 4, does: 'inspect', tags: BELT_SWITCH_TAGS.slice(0, 1), grade: 'close' },
  {
    daysAgo: 3,
    does: 'inspect',
    tags: ['M-3101'],
    grade: 'close',
    finding: { checkId: 'entries-look', note: 'A spare entry on the terminal box is open: its plug is missing.' },
  },
];
