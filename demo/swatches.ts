import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1200, 800];
const THREAD = 8;

/** Whether the light yarn shows where this end crosses this pick. */
const WEAVES = {
  twill: (end: number, pick: number) => (end + pick) % 4 === 0,
  check: (end: number, pick: number) => ((end + pick) % 4 < 2 ? end : pick) % 24 < 12,
  knit: (end: number, pick: number) => (pick + Math.abs((end % 8) - 4)) % 5 < 2,
};

/** A picture of cloth, drawn so that the demo needs nobody's photographs. */
export function swatch(weave: keyof typeof WEAVES, dark: string, light: string): Promise<Buffer> {
  const raw = { width: WIDTH / THREAD, height: HEIGHT / THREAD, channels: 3 } as const;
  const crossings = Array.from({ length: raw.width * raw.height }, (_, at) =>
    (WEAVES[weave](at % raw.width, Math.floor(at / raw.width)) ? light : dark).slice(1),
  );
  return sharp(Buffer.from(crossings.join(''), 'hex'), { raw })
    .resize(WIDTH, HEIGHT, { kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}
