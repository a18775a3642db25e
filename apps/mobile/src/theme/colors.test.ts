import { expect, test } from '@jest/globals';
import { DARK, LIGHT } from './colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s colours reach WCAG AA in every pairing that screens may use', (_name, colors) => {
  const { page, card, text, secondary, neutral, primary, pass, warning, fail } = colors;
  const pairs = [neutral, primary, pass, warning, fail].flatMap((tone) => [
    [tone.onFill, tone.fill],
    ...[page, card, tone.tint].flatMap((ground) => [text, secondary, tone.text].map((ink) => [ink, ground])),
  ]);
  pairs.push([primary.onFill, colors.hero]);
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  expect(Math.min(contrast(colors.outline, card), contrast(colors.outline, page))).toBeGreaterThanOrEqual(3);
});
