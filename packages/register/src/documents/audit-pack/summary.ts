import { DEFAULT_FIX_DAYS, t, type Severity } from '@hei/shared';
import type { Block, Chart, Figure } from '../document.types';

const FIGURE_TONES = {
  equipment: undefined,
  overdue: 'fail',
  unsuitable: 'fail',
  needsAssessment: 'warning',
  inspections: undefined,
  openFaults: 'warning',
  highFaults: 'fail',
  lateFaults: 'fail',
  neverInspected: 'warning',
  missed: 'warning',
  lapses: 'warning',
  decisions: undefined,
} as const;
type FigureName = keyof typeof FIGURE_TONES;

export function figuresOf(counts: Partial<Record<FigureName, number>>): Block {
  const figures = (Object.keys(FIGURE_TONES) as FigureName[]).flatMap((name) => {
    const value = counts[name];
    return value === undefined ? [] : { label: t(`auditPack.figure.${name}`), value, tone: FIGURE_TONES[name] };
  });
  return { kind: 'figures', figures };
}

export interface Charted {
  equipment: number;
  dueSoon: number;
  /** How many days overdue each overdue item is. */
  ages: number[];
  /** One for each open fault. */
  severities: Severity[];
  /** One for each inspection in the period. */
  results: ('pass' | 'fail' | 'voided')[];
}

function ageBars(ages: number[]): Figure[] {
  return [0, 30, 90, 365].map((from, index, edges) => {
    const to = edges[index + 1];
    return {
      label: to ? t('auditPack.chart.ageFromTo', { from: from + 1, to }) : t('auditPack.chart.ageOver', { from }),
      value: ages.filter((age) => age > from && age <= (to ?? Infinity)).length,
      tone: 'fail',
    };
  });
}

export function chartsOf({ equipment, dueSoon, ages, severities, results }: Charted): Block {
  const count = (values: string[], wanted: string): number => values.filter((value) => value === wanted).length;
  const charts: Chart[] = [
    {
      title: t('auditPack.chart.due'),
      bars: [
        { label: t('auditPack.figure.overdue'), value: ages.length, tone: 'fail' },
        { label: t('auditPack.chart.dueSoon'), value: dueSoon, tone: 'warning' },
        { label: t('auditPack.chart.later'), value: equipment - ages.length - dueSoon },
      ],
    },
    { title: t('auditPack.chart.age'), bars: ageBars(ages) },
    {
      title: t('auditPack.chart.results'),
      bars: [
        { label: t('terms.answer.pass'), value: count(results, 'pass'), tone: 'pass' },
        { label: t('terms.answer.fail'), value: count(results, 'fail'), tone: 'fail' },
        { label: t('reports.column.voided'), value: count(results, 'voided'), tone: 'neutral' },
      ],
    },
    {
      title: t('auditPack.chart.faults'),
      bars: [
        { label: t('terms.severity.high'), value: count(severities, 'high'), tone: 'fail' },
        { label: t('terms.severity.medium'), value: count(severities, 'medium'), tone: 'warning' },
        { label: t('terms.severity.low'), value: count(severities, 'low'), tone: 'neutral' },
      ],
    },
  ];
  return { kind: 'charts', charts };
}

export const METHOD = (['basis', 'interval', 'grade', 'sampling', 'faults', 'suitability', 'limits'] as const).map(
  (part): Block => ({
    kind: 'text',
    title: t(`auditPack.method.${part}.title`),
    text: t(`auditPack.method.${part}.text`, { ...DEFAULT_FIX_DAYS }),
  }),
);
