import { ambientSchema, surfaceTempSchema } from '../types/fields';
import { plainLetters } from './marking-text';

interface Ambient {
  ambientMin?: number;
  ambientMax?: number;
}

const FIGURE = String.raw`((?:[+-] ?)?(?<![\dT])\d{1,3}(?:\.\d)?)(?!\d|\.\d| ?°? ?F\b)(?: ?°? ?C| ?°)?`;
const AMBIENT = String.raw`(?<![a-z]|Ex ?)(?:T ?amb(?:ient)?|Ta|amb(?:ient)?(?: temp(?:erature)?)?)\.?(?![a-z])`;
const UP_TO = '(?:≤|<=?|=<)';
const THROUGH = String.raw`(?:\.{2,}|to|bis|[~/÷-]|(?=\+))`;
const ambientPattern = (source: string): RegExp => new RegExp(source, 'gi');

/** Each captures the lowest and then the highest figure. What one pattern has read, the next does not see. */
const AMBIENT_PATTERNS = [
  `${FIGURE} ?${UP_TO} ?${AMBIENT} ?${UP_TO} ?${FIGURE}`,
  `${AMBIENT} ?[=:]? ?${FIGURE} ?${THROUGH} ?${FIGURE}`,
  // A range that starts below zero can only be the ambient.
  String.raw`(?<=^|[ (,;])(?=-\d)${FIGURE} ?${THROUGH} ?${FIGURE}(?<=[C°])`,
  `${AMBIENT} ?(?:≥|>=?|min\\.? ?[=:]?|[=:]? ?(?=-)) ?${FIGURE}()`,
  `()${AMBIENT} ?(?:${UP_TO}|(?:max\\.?|up to)? ?[=:]?) ?${FIGURE}`,
].map(ambientPattern);

/** The 200 of "T200 135 °C" is the depth of a dust layer, in millimetres. */
const LAYER_DEPTH = /T ?\d{2,3} (?=T? ?\d{2,3} ?°)/gi;
const SURFACE_TEMPS =
  /(?:(?<![a-z])|(?<=III[ABC]|\d ?G?D))T[ =]?\d{2,3}(?:\.\d)?(?!\d)(?:(?: ?°? ?C)? ?(?:\.{2,}|to|[~/-]) ?\d{2,3}(?!\d))*|(?<=III[ABC] )\d{2,3}(?= ?°)/gi;

/** Square brackets describe other apparatus, but round ones often hold the item's own temperatures. */
function ownText(marking: string): string {
  return plainLetters(marking.replace(/[º˚]/g, '°'))
    .replace(/[−–—]/g, '-')
    .replace(/ ?deg\.? ?(?=C)/gi, '°')
    .replace(/\[[^[\]]*\]/g, ' ');
}

/** Of several ranges, as on a plate with one for each class, it reads what all of them cover. */
export function readAmbient(marking: string): Ambient {
  const lows: number[] = [];
  const highs: number[] = [];
  let text = ownText(marking);
  for (const pattern of AMBIENT_PATTERNS) {
    text = text.replace(pattern, (_match, low: string, high: string) => {
      if (low) lows.push(Number(low.replace(' ', '')));
      if (high) highs.push(Number(high.replace(' ', '')));
      return ' ';
    });
  }
  return {
    ambientMin: lows.length > 0 ? ambientSchema.safeParse(Math.max(...lows)).data : undefined,
    ambientMax: highs.length > 0 ? ambientSchema.safeParse(Math.min(...highs)).data : undefined,
  };
}

/** The hottest surface temperature that the plate names, in °C. */
export function readSurfaceTemp(marking: string): number | undefined {
  const named = ownText(marking).replace(LAYER_DEPTH, 'T ').match(SURFACE_TEMPS);
  const figures = named?.join(' ').match(/\d+(\.\d)?/g);
  return figures ? surfaceTempSchema.safeParse(Math.max(...figures.map(Number))).data : undefined;
}
