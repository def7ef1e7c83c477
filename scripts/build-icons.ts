import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '@/constants/theme';

const ASSETS_DIRECTORY = join(__dirname, '../assets');
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

// Android may mask an adaptive icon down to a circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.62;

interface IconDefinition {
  readonly fileName: string;
  readonly sourceName: string;
  readonly scale: number;
  /** An SVG element drawn behind the mark. */
  readonly background?: string;
}

const ICONS: readonly IconDefinition[] = [
  {
    fileName: 'icon.png',
    sourceName: 'mark.svg',
    scale: 1,
    background: `<rect width="100%" height="100%" fill="${COLORS.light.premium}"/>`,
  },
  { fileName: 'adaptive-icon.png', sourceName: 'mark.svg', scale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', sourceName: 'mark-monochrome.svg', scale: ADAPTIVE_SCALE },
  {
    fileName: 'splash-icon.png',
    sourceName: 'mark.svg',
    scale: 0.88,
    background: `<circle cx="50%" cy="50%" r="50%" fill="${COLORS.light.premium}"/>`,
  },
];

function renderIcon({ sourceName, scale, background = '' }: IconDefinition): Buffer {
  const mark = readFileSync(join(ASSETS_DIRECTORY, 'sources', sourceName), 'utf8');
  const offset = CENTER * (1 - scale);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
      ${background}
      <g transform="translate(${offset} ${offset}) scale(${scale})">${mark}</g>
    </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

for (const icon of ICONS) {
  writeFileSync(join(ASSETS_DIRECTORY, 'images', icon.fileName), renderIcon(icon));
}
