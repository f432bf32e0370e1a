import sharp from 'sharp';

const WEAVES = {
  twill: (dark: string, light: string) =>
    `<rect width="48" height="48" fill="${dark}"/><path d="M-12 12L12-12M0 48L48 0M36 60L60 36" stroke="${light}" stroke-width="9"/>`,
  check: (dark: string, light: string) =>
    `<rect width="48" height="48" fill="${light}"/><path d="M0 12H48M12 0V48" stroke="${dark}" stroke-width="24" opacity=".55"/><rect width="24" height="24" fill="${dark}"/>`,
  knit: (dark: string, light: string) =>
    `<rect width="48" height="48" fill="${dark}"/><path d="M6 4L21 40M42 4L27 40" stroke="${light}" stroke-width="14" stroke-linecap="round"/>`,
};

/** A picture of cloth, drawn so that the demo needs nobody's photographs. */
export function swatch(weave: keyof typeof WEAVES, dark: string, light: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <pattern id="cloth" width="48" height="48" patternUnits="userSpaceOnUse">${WEAVES[weave](dark, light)}</pattern>
    <rect width="1200" height="800" fill="url(#cloth)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
