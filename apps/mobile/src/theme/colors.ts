export type Tone = 'neutral' | 'primary' | 'pass' | 'warning' | 'fail';

/** `text` reads on the page, a card and `tint`; `onFill` reads on `fill`. */
interface ToneColors {
  text: string;
  tint: string;
  fill: string;
  onFill: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  border: string;
  /** The edge of a control, which has to stand out more than a hairline does. */
  outline: string;
  text: string;
  secondary: string;
  /** The Scan Tag card, under `primary.onFill`. */
  hero: string;
  /** Lightens a blue fill, for a shape that holds no text. */
  sheen: string;
  backdrop: string;
  shadow: string;
  /** For the parts of a chart that are neither good nor bad, from the faintest to the strongest. */
  series: readonly [string, string, string];
}

const WHITE = '#FFFFFF';
const INK = '#141414';

export const LIGHT: Colors = {
  page: '#F5F5F5',
  card: WHITE,
  border: '#D9D9D9',
  outline: '#8C8C8C',
  text: '#262626',
  secondary: '#595959',
  hero: '#1565C0',
  sheen: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.08)',
  series: ['#90CAF9', '#2F8AE0', '#0D3F85'],
  neutral: { text: '#595959', tint: '#EDEDED', fill: '#595959', onFill: WHITE },
  primary: { text: '#1565C0', tint: '#E3F2FD', fill: '#1976D2', onFill: WHITE },
  pass: { text: '#2E7D32', tint: '#E8F5E9', fill: '#2E7D32', onFill: WHITE },
  warning: { text: '#BF360C', tint: '#FFF3E0', fill: '#BF360C', onFill: WHITE },
  fail: { text: '#C62828', tint: '#FFEBEE', fill: '#C62828', onFill: WHITE },
};

export const DARK: Colors = {
  page: INK,
  card: '#1F1F1F',
  border: '#434343',
  outline: '#737373',
  text: WHITE,
  secondary: '#A6A6A6',
  hero: '#15579F',
  sheen: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  series: ['#1D5490', '#3C9AE8', '#B7DCFA'],
  neutral: { text: '#BFBFBF', tint: '#303030', fill: '#A6A6A6', onFill: INK },
  primary: { text: '#3C9AE8', tint: '#111D2C', fill: '#1570C8', onFill: WHITE },
  pass: { text: '#49AA19', tint: '#162312', fill: '#49AA19', onFill: INK },
  warning: { text: '#D89614', tint: '#2B2111', fill: '#D89614', onFill: INK },
  fail: { text: '#FF7875', tint: '#2A1215', fill: '#FF7875', onFill: INK },
};
