import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { SEOUL } from '@/domain/time';
import { wordsFor } from '@/i18n/words';
import { paletteFor, SWATCHES } from '@/theme/palette';
import { fonts, radius } from '@/theme/tokens';

const palette = paletteFor(SWATCHES.blue, false);
const WHITE = palette.surface;
const ROUND = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

const GROUND = `
  <linearGradient id="ground" x1="0" y1="0" x2="1" y2="1">
    <stop stop-color="${palette.header.gradient[0]}"/><stop offset="1" stop-color="${SWATCHES.blue}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#ground)"/>`;

/** A clock that is setting off, on legs shaped like the ㅅ of 슬슬. It fits a circle of radius 50. */
function walker(hands: string, timeToGetReady: string): string {
  return `
    <g transform="translate(-1 -1)">
      <path d="M0 10 Q-5 27 -22 33 l4.5 9 M2 14 L16 43 l9.5 -4" stroke="${WHITE}" stroke-width="8" ${ROUND}/>
      <g transform="translate(2 -14) rotate(10)">
        <circle r="33" fill="${WHITE}"/>
        <path d="M0 0 V-19 A19 19 0 0 1 17.85 6.5 Z" fill="${timeToGetReady}"/>
        <path d="M0 -23 V0 L16.4 6" stroke="${hands}" stroke-width="6" ${ROUND}/>
      </g>
    </g>`;
}

const inColor = (scale: number): string =>
  `<g transform="scale(${scale})">${walker(palette.text, SWATCHES.amber)}</g>`;

/** The system colours these itself, and reads only their outline. */
const cutOut = (scale: number): string => `
  <mask id="mark"><g transform="scale(${scale})">${walker('black', 'none')}</g></mask>
  <rect x="-50" y="-50" width="100" height="100" fill="${WHITE}" mask="url(#mark)"/>`;

function widgetPreview(language: string, title: string): string {
  const { t, date } = wordsFor(language, SEOUL);
  const { surface, muted, text, accent } = palette;
  const write = (words: string, x: number, y: number, size: number, color: string): string =>
    `<text x="${x}" y="${y}" font-size="${size}" font-weight="${size > 12 ? 800 : 400}" fill="${color}">${words}</text>`;
  const tile = (x: number, label: string, time: string): string => `
    <rect x="${x}" y="90" width="110" height="62" rx="${radius.md}" fill="${accent.soft}"/>
    ${write(label, x + 12, 111, 12, accent.text)}${write(time, x + 12, 138, 24, accent.text)}`;
  return `
    <rect width="260" height="168" rx="${radius.lg}" fill="${surface}"/>
    ${write(date('2027-03-09', 'short'), 16, 30, 12, muted)}${write(title, 16, 53, 18, text)}
    ${tile(16, t('common.getReady'), '17:50')}${tile(134, t('common.starts'), '19:00')}`;
}

const fontFiles = [fonts.regular, fonts.heavy].map((name) =>
  require.resolve(`pretendard/dist/public/static/${name}.otf`),
);

function draw(name: string, width: number, body: string, viewBox = '-50 -50 100 100'): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" font-family="Pretendard">${body}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles, loadSystemFonts: false },
  });
  writeFileSync(join(__dirname, '../assets', `${name}.png`), image.render().asPng());
}

draw('icon', 1024, GROUND + inColor(0.76));
draw('splash', 1024, inColor(1));
// A launcher may crop an adaptive icon to a circle 61% as wide.
draw('adaptive-background', 1024, GROUND);
draw('adaptive-foreground', 1024, inColor(0.5));
draw('adaptive-monochrome', 1024, cutOut(0.5));
draw('notification', 96, cutOut(0.98));
draw('widget-preview-en', 780, widgetPreview('en', 'Dinner with friends'), '0 0 260 168');
draw('widget-preview-ko', 780, widgetPreview('ko', '친구들과 저녁'), '0 0 260 168');
