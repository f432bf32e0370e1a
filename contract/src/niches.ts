import { z } from 'zod';

export const niches = [
  'fibres',
  'spinning',
  'weaving',
  'knitting',
  'dyeing_finishing',
  'garment_manufacturing',
  'technical_textiles',
  'sourcing_trade',
  'design',
  'sustainability',
] as const;

export const nicheSchema = z.enum(niches);
export type Niche = z.output<typeof nicheSchema>;
