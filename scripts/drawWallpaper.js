// Draws the tile of textile motifs behind a thread. Run it after changing the drawing.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { root } from './steps.js';

const { light } = JSON.parse(readFileSync(path.join(root, 'mobile/theme/palette.json'), 'utf8'));

// Each is drawn in a square of 24.
const MOTIFS = Object.values({
  spool: '<path d="M5 3h14M5 21h14M7 3v18M17 3v18M7 9l10-2M7 13l10-2M7 17l10-2"/>',
  button:
    '<circle cx="12" cy="12" r="9"/><path d="M9.5 9.5h.1M14.5 9.5h.1M9.5 14.5h.1M14.5 14.5h.1" stroke-width="2.2"/>',
  scissors: '<circle cx="6" cy="18" r="3"/><circle cx="18" cy="18" r="3"/><path d="M8 15.5L18 2M16 15.5L6 2"/>',
  yarn: '<circle cx="11" cy="11" r="8"/><path d="M5 6q8 2 12 10M3 11q7 1 10 8M10 3q6 3 9 8M11 19q6 4 11 1"/>',
  shirt: '<path d="M8 3q4 4 8 0l6 4-2 4-3-1v11H7V10l-3 1-2-4z"/>',
  weave: '<path d="M7 3v7m0 4v7M12 3v2m0 4v6m0 4v2M17 3v7m0 4v7M3 7h2m4 0h6m4 0h2M3 12h7m4 0h7M3 17h2m4 0h6m4 0h2"/>',
  needle: '<path d="M3 21L17 5q3-3 4-2t-2 4zM19 5q-9-4-11 1t6 8 5 7"/>',
  dye: '<path d="M12 3q7 8 7 12a7 6.5 0 0 1-14 0q0-4 7-12zM9 15q0 3 3 3"/>',
  hanger: '<path d="M9.5 6.5a2.5 2.5 0 1 1 2.5 2.5v2L2 18h20l-10-7"/>',
  cone: '<path d="M10 2h4v3h-4zM9 5h6l4 16H5zM8 10l9 3M16 9l-9 6 11 3"/>',
});

// Five by five, every other row shifted, and no motif next to its twin.
const cells = Array.from({ length: 25 }, (_, cell) => {
  const row = Math.floor(cell / 5);
  const x = (cell % 5) * 48 + (row % 2 ? 34 : 14);
  const y = row * 48 + 24 + (((cell * 7) % 5) - 2) * 4;
  const turn = ((cell * 37) % 90) - 45;
  const scale = 0.8 + ((cell * 3) % 4) * 0.08;
  const motif = MOTIFS[(cell * 3 + row * 2) % MOTIFS.length];
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale}) translate(-12 -12)">${motif}</g>`;
});

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 240 240" fill="none"
  stroke="${light.brand}" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round">${cells.join('')}</svg>`;
await sharp(Buffer.from(svg))
  .png({ palette: true, colours: 16, compressionLevel: 9 })
  .toFile(path.join(root, 'mobile/assets/wallpaper.png'));
