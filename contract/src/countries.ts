import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { z } from 'zod';
import { problem } from './problems';

// Where the package's first name is not the one that people say.
const everydayNames: Record<string, string> = {
  CN: 'China',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

/** The English names of each ISO 3166-1 alpha-2 code: first the one to show, then others to search by. */
export const countryNames: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries(english.countries).map(([code, names]) => [code, [everydayNames[code] ?? [], names].flat()]),
);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => countryNames.has(code), problem('country'))
  .describe('ISO 3166-1 alpha-2');
