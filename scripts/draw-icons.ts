import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ROOT } from './root';

const BLUE = '#1565C0';
const AMBER = '#FFC53D';

/** An equipment tag with a tick cut out of it, being read by radio. It fits a circle of radius 50 about the origin. */
function mark(tag: string, waves: string): string {
  return `
    <mask id="cut" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="#fff"/>
      <circle cy="-10" r="4.5"/>
      <path d="M-12 19l8.5 8.5L13 10" fill="none" stroke="#000" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="M-8-19H8L21-6V37H-21V-6Z" fill="${tag}" stroke="${tag}" stroke-width="9" stroke-linejoin="round" mask="url(#cut)"/>
    <path d="M-14-30.5a26 26 0 0 1 28 0M-21-39a38 38 0 0 1 42 0" fill="none" stroke="${waves}" stroke-width="4.5" stroke-linecap="round"/>`;
}

const COLOURED = mark('#fff', AMBER);
const ground = (cornerRadius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${BLUE}"/>`;
const scaled = (scale: number, shapes: string): string => `<g transform="scale(${scale})">${shapes}</g>`;

const SQUARE = ground(0) + scaled(0.76, COLOURED);
const ROUNDED = ground(22) + scaled(0.84, COLOURED);
// Android shows only the middle 61% of an adaptive icon for certain.
const ADAPTIVE_SCALE = 0.56;

const ICONS: [path: string, pixels: number, shapes: string][] = [
  ['assets/icon.png', 1024, SQUARE],
  ['assets/adaptive-icon.png', 1024, scaled(ADAPTIVE_SCALE, COLOURED)],
  ['assets/monochrome-icon.png', 1024, scaled(ADAPTIVE_SCALE, mark('#fff', '#fff'))],
  ['assets/splash.png', 1024, scaled(0.9, COLOURED)],
  ['assets/favicon.png', 96, ROUNDED],
  ['public/icons/192.png', 192, ROUNDED],
  ['public/icons/512.png', 512, ROUNDED],
  ['public/icons/maskable.png', 512, SQUARE],
];

for (const [path, pixels, shapes] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${pixels}" height="${pixels}">${shapes}</svg>`;
  const file = join(ROOT, 'apps/mobile', path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}
