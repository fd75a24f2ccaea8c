// Renders assets/artwork/*.svg into the PNG files that the app bundles.
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ARTWORK_WIDTH_PIXELS = 420;
const ICON_WIDTH_PIXELS = 1024;
const SUFFIX_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };

async function writePng(svg: string, widthPixels: number, outputFile: string): Promise<void> {
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(Buffer.from(svg)).resize(widthPixels).png({ compressionLevel: 9 }).toFile(outputFile);
}

function buildSvg(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`;
}

/** Centres `svg` in a 100 × 100 view box. */
function embedSvg(svg: string, size: number): string {
  const offset = (100 - size) / 2;
  return svg.replace('<svg', `<svg x="${offset}" y="${offset}" width="${size}" height="${size}"`);
}

async function writeArtwork(): Promise<void> {
  for (const fileName of await readdir('assets/artwork')) {
    const svg = await readFile(`assets/artwork/${fileName}`, 'utf8');
    await writePng(svg, ARTWORK_WIDTH_PIXELS, `assets/images/${path.parse(fileName).name}.png`);
  }
}

// Apple Maps ignores a marker's anchor, so each image is centred on its position.
async function writeMarkers(): Promise<void> {
  const scooter = `
    <filter id="blur"><feGaussianBlur stdDeviation="3"/></filter>
    <circle cx="50" cy="53" r="40" fill="#2E2313" opacity=".3" filter="url(#blur)"/>
    <circle cx="50" cy="50" r="41" fill="#FFFFFF"/>
    ${embedSvg(await readFile('assets/artwork/scooter.svg', 'utf8'), 62)}`;
  const home = `
    <circle cx="50" cy="50" r="50" fill="#F8602A" opacity=".2"/>
    <circle cx="50" cy="50" r="23" fill="#171A1F" stroke="#FFFFFF" stroke-width="4"/>
    <path d="M50 39l12 11h-3v10h-6v-7h-6v7h-6V50h-3z" fill="#FFFFFF" stroke="#FFFFFF" stroke-linejoin="round"/>`;
  const dot = `<circle cx="50" cy="50" r="11" fill="#F8602A" stroke="#FFFFFF" stroke-width="4"/>`;
  const markers = [
    { name: 'home', sizeDp: 72, content: home },
    { name: 'seller', sizeDp: 48, content: scooter },
    { name: 'seller-dot', sizeDp: 44, content: dot },
    { name: 'scooter-right', sizeDp: 76, content: scooter },
    {
      name: 'scooter-left',
      sizeDp: 76,
      content: `<g transform="matrix(-1 0 0 1 100 0)">${scooter}</g>`,
    },
  ];

  for (const { name, sizeDp, content } of markers) {
    // A browser gets only an asset's 1x file, so the fake map has sharp copies of its own.
    await writePng(buildSvg(100, content), sizeDp * 3, `dev/fakes/images/marker-${name}.png`);
    for (const [scale, suffix] of Object.entries(SUFFIX_BY_SCALE)) {
      await writePng(
        buildSvg(100, content),
        sizeDp * Number(scale),
        `assets/markers/${name}${suffix}.png`,
      );
    }
  }
}

async function writeIcons(): Promise<void> {
  const logo = await readFile('assets/artwork/logo.svg', 'utf8');
  const symbol = logo.replace(/<rect width="120".*?\/>/, '');
  const symbolMask = symbol.replaceAll('#F2571E', 'black').replaceAll('#FFF8F0', 'white');
  const silhouette = buildSvg(
    120,
    `<mask id="symbol">${symbolMask}</mask><rect width="120" height="120" fill="white" mask="url(#symbol)"/>`,
  );
  const icons = {
    app: logo.replace(' rx="30"', ''),
    splash: logo,
    'adaptive-foreground': buildSvg(100, embedSvg(symbol, 62)),
    'adaptive-monochrome': buildSvg(100, embedSvg(silhouette, 62)),
  };

  for (const [name, svg] of Object.entries(icons)) {
    await writePng(svg, ICON_WIDTH_PIXELS, `assets/icons/${name}.png`);
  }
  await writePng(silhouette, 96, 'assets/icons/notification.png');
}

await Promise.all([writeArtwork(), writeMarkers(), writeIcons()]);
