/** Renders every icon in assets/ from assets/source/mark.svg. */
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { pitchColours } from '../src/config/theme';

const MARK_SIZE = 1024;
/** Android shows the central 72 of an adaptive icon's 108 dp, and keeps a 66 dp circle unmasked. */
const ADAPTIVE_SCALE = 0.64;
const WHITE_STYLE = '.line, .pass { stroke: white }';

interface Icon {
  fileName: string;
  size: number;
  markScale: number;
  background?: string;
  cornerRadius?: number;
  style?: string;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', size: 1024, markScale: 1, background: pitchColours.grass },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, style: WHITE_STYLE },
  {
    fileName: 'notification-icon.png',
    size: 96,
    markScale: 1.15,
    style: `${WHITE_STYLE} .line { stroke-width: 56 }`,
  },
  {
    fileName: 'splash-icon.png',
    size: 1024,
    markScale: 1,
    background: pitchColours.grass,
    cornerRadius: 232,
  },
];

const markContent = readFileSync('assets/source/mark.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');

function buildSvg({ markScale, background = 'none', cornerRadius = 0, style = '' }: Icon): string {
  const offset = (MARK_SIZE * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" fill="none">
    <style>${style}</style>
    <rect width="${MARK_SIZE}" height="${MARK_SIZE}" rx="${cornerRadius}" fill="${background}" />
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markContent}</g>
  </svg>`;
}

for (const icon of ICONS) {
  const renderer = new Resvg(buildSvg(icon), { fitTo: { mode: 'width', value: icon.size } });
  writeFileSync(`assets/${icon.fileName}`, renderer.render().asPng());
}
