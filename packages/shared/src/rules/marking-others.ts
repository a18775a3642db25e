import { plainLetters } from './marking-text';

const NOT_EX =
  /^(?:nil|none)\.?$|\b(?:not|non)[ -]?(?:an? )?(?:ex|atex|certified|explosion[ -]?(?:proof|protected))\b|\buncertified\b|^no ex(?: (?:marking|rating|protection))?$/i;

const OTHER_PLATES = [
  ['simple-apparatus', /\bsimple (?:app|device)/i],
  ['north-american', /\bcl(?:ass)?\.? ?(?:I{1,3}|[123])\b|\bdiv(?:ision)?\.? ?[12]|\bC[12I] ?D[12]\b|\bNEMA ?[79]/i],
  ['other-concept', /Ex[ -]?(?:s[abc]?|h|v[abc]?|op ?(?:is|pr|sh)?)(?=II|[^a-z]|$)/i],
  ['illegible', /illegible|unreadable|not (?:legible|readable)|painted|\bworn\b|missing|no (?:name)?plate/i],
] as const;

export type OtherPlate = 'not-ex' | (typeof OTHER_PLATES)[number][0];

/** "Not Ex" holds whatever else the text says. The other kinds matter only where no concept was read. */
export function readOtherPlate(marking: string, hasConcept: boolean): OtherPlate | undefined {
  const text = plainLetters(marking).trim();
  if (NOT_EX.test(text)) return 'not-ex';
  return hasConcept ? undefined : OTHER_PLATES.find(([, pattern]) => pattern.test(text))?.[0];
}
