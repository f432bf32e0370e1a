import { z } from 'zod';
import { plainDigits } from './accounts';
import { day, email, id, isBlank, line, text, webLink } from './fields';
import { problem } from './problems';

export const MAX_EXPERIENCE_ENTRIES = 50;
const MAX_EXPERIENCE_LINE_LENGTH = 120;
export const MAX_EXPERIENCE_DESCRIPTION_LENGTH = 1000;
export const MAX_ACHIEVEMENTS = 20;
const MAX_ACHIEVEMENT_LENGTH = 200;

export const experienceSchema = z
  .object({
    id,
    title: z.string(),
    organisation: z.string(),
    startDate: day,
    endDate: day.nullable().describe('Null while the member still holds the position'),
    description: z.string(),
  })
  .meta({ id: 'Experience' });
export type Experience = z.output<typeof experienceSchema>;

export const experienceInputSchema = z
  .object({
    title: line({ min: 1, max: MAX_EXPERIENCE_LINE_LENGTH }),
    organisation: line({ min: 1, max: MAX_EXPERIENCE_LINE_LENGTH }),
    startDate: day,
    endDate: day.nullish(),
    description: text({ max: MAX_EXPERIENCE_DESCRIPTION_LENGTH }).default(''),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    ...problem('ends_before_start'),
    path: ['endDate'],
  });
export type ExperienceInput = z.output<typeof experienceInputSchema>;

export const achievementsInputSchema = z.object({
  achievements: z
    .array(line({ max: MAX_ACHIEVEMENT_LENGTH }))
    .overwrite((lines) => [...new Set(lines.filter((one) => !isBlank(one)))])
    .max(MAX_ACHIEVEMENTS),
});

/** An empty string stands for a detail that the member has not given. */
export const contactDetailsSchema = z
  .object({ email: z.string(), phone: z.string(), website: z.string() })
  .meta({ id: 'ContactDetails' });
export type ContactDetails = z.output<typeof contactDetailsSchema>;

/** The number as a dialler wants it. "+44 (0)20" is written with a zero that is not dialled from abroad. */
export function diallable(phone: string): string {
  return plainDigits(phone)
    .replace(/^(\+\d{1,3})\(0\)/, '$1')
    .replace(/[().\u2010-\u2015]/g, '');
}

const BARE_HOST = /^[^\s/:@]+\.[^\s/:@]+(?::\d+)?(?:\/|$)/;

function emptyOr(rule: z.ZodString): (value: string) => boolean {
  return (value) => value === '' || rule.safeParse(value).success;
}

export const contactDetailsInputSchema = z.object({
  email: line({ max: 254 }).toLowerCase().normalize('NFKC').refine(emptyOr(email), problem('email')).default(''),
  phone: line({ max: 40 })
    // A number copied from an address book comes wrapped in invisible direction marks.
    .overwrite((value) => value.replace(/\p{Cf}/gu, '').trim())
    .refine((value) => value === '' || /^\+?\d{5,17}$/.test(diallable(value)), problem('phone'))
    .default(''),
  website: line({ max: 2000 })
    .overwrite((value) => (BARE_HOST.test(value) ? `https://${value}` : value))
    .refine(emptyOr(webLink), problem('link'))
    .default(''),
});
