import type { Feature } from '../feature';

export const opportunities: Feature = { routes() {} };
