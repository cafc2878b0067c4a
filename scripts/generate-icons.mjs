// Draws the brand images in assets/images. Usage: node scripts/generate-icons.mjs
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPH_MAP = require(`${ICON_PACKAGE}/glyphmaps/MaterialCommunityIcons.json`);
const FONT_PATH = require.resolve(`${ICON_PACKAGE}/Fonts/MaterialCommunityIcons.ttf`);
const OUTPUT_DIRECTORY = new URL('../assets/images/', import.meta.url);

const HERO_COLOR = '#C2410C';
const TICK_COUNT = 9;

// Android keeps only the central 66/108 of an adaptive icon, and 2/3 of a splash icon.
const IMAGES = [
  { name: 'icon', size: 1024, svg: drawBackground(0) + drawMark(1, 0.6) },
  { name: 'adaptive-icon', size: 1024, svg: drawMark(0.66, 0.6) },
  { name: 'monochrome-icon', size: 1024, svg: drawMark(0.66, 1) },
  { name: 'splash-icon', size: 1024, svg: drawMark(0.9, 0.6) },
  { name: 'favicon', size: 48, svg: drawBackground(22) + drawMark(1.15, 0.6) },
];

function drawBackground(cornerRadius) {
  return `
    <clipPath id="bounds"><rect width="100" height="100" rx="${cornerRadius}" /></clipPath>
    <g clip-path="url(#bounds)">
      <rect width="100" height="100" fill="${HERO_COLOR}" />
      <circle cx="86" cy="10" r="44" fill="white" opacity="0.08" />
    </g>`;
}

function drawTick(index) {
  const height = index % 4 === 0 ? 10 : 5.5;
  return `<rect x="${22 + index * 6.7}" y="${80 - height}" width="2.4" height="${height}" rx="1.2" />`;
}

function drawMark(scale, tickOpacity) {
  const ticks = Array.from({ length: TICK_COUNT }, (_, index) => drawTick(index));
  return `
    <g fill="white" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <text x="50" y="65" font-family="icons" font-size="67" text-anchor="middle">
        &#${GLYPH_MAP['tape-measure']};
      </text>
      <g opacity="${tickOpacity}">${ticks.join('')}</g>
    </g>`;
}

async function writeImage(page, { name, size, svg }) {
  const font = readFileSync(FONT_PATH).toString('base64');
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      @font-face { font-family: icons; src: url(data:font/ttf;base64,${font}); }
      body { margin: 0; }
      svg { display: block; }
    </style>
    <svg viewBox="0 0 100 100" text-rendering="geometricPrecision">${svg}</svg>`);
  await page.evaluate('document.fonts.ready');
  const path = fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY));
  await page.screenshot({ path, omitBackground: true });
}

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await writeImage(page, image);
  }
} finally {
  await browser.close();
}
