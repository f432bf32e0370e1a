import type { Feature } from '../feature';

export const news: Feature = { routes() {} };
