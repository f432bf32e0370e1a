// Draws the app's mark, a plain weave of three ends and three picks. Run it after changing the drawing.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { root } from './steps.js';

const { light } = JSON.parse(readFileSync(path.join(root, 'mobile/theme/palette.json'), 'utf8'));
const CENTRES = [28, 50, 72];
const WIDTH = 13;
const GAP = 2.5;

/** One thread, broken where it passes under another. */
function thread(centre, passesUnder, isWarp) {
  const cuts = CENTRES.filter((_, index) => passesUnder(index)).flatMap((at) => [
    at - WIDTH / 2 - GAP,
    at + WIDTH / 2 + GAP,
  ]);
  const ends = [10, ...cuts, 90];
  const turn = isWarp ? 'transform="matrix(0 1 1 0 0 0)"' : '';
  return Array.from({ length: ends.length / 2 }, (_, piece) => {
    const [from, to] = ends.slice(piece * 2);
    return `<rect x="${from}" y="${centre - WIDTH / 2}" width="${to - from}" height="${WIDTH}" rx="3.5" fill="${isWarp ? light.card : light.tint}" ${turn}/>`;
  }).join('');
}

const weave = CENTRES.map(
  (centre, own) =>
    thread(centre, (other) => (own + other) % 2 === 1, true) +
    thread(centre, (other) => (own + other) % 2 === 0, false),
).join('');

function draw(name, { size, scale, cornerRadius }) {
  const ground =
    cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${light['header-start']}"/><stop offset="1" stop-color="${light['header-end']}"/></linearGradient>
    ${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${weave}</g></svg>`;
  return sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(root, 'mobile/assets', name));
}

await draw('icon.png', { size: 1024, scale: 0.76, cornerRadius: 0 });
await draw('icon-foreground.png', { size: 1024, scale: 0.54 });
await draw('mark.png', { size: 336, scale: 0.76, cornerRadius: 24 });
