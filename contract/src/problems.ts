import { z } from 'zod';

/** Why an input is refused, in English. The app runs the same keys through its translations. */
export const problemText = {
  required: 'This is required',
  too_short: 'Use at least %{limit} characters',
  too_long: 'Use at most %{limit} characters',
  too_many: 'Up to %{limit}',
  unreadable: 'This holds a character that cannot be stored',
  email: 'Enter an e-mail address, such as name@mill.example',
  code: 'Enter the six digits from the e-mail',
  phone: 'Enter a phone number, such as +351 252 000 000',
  ends_before_start: 'The end cannot be before the start',
  country: 'Choose a country',
  choice: 'Choose one of the options',
  link: 'Enter a link that starts with http:// or https://',
  date: 'Enter a date as YYYY-MM-DD',
  skill_too_long: 'A skill has at most %{limit} characters',
  too_many_skills: 'Up to %{limit} skills',
  too_many_images: 'Up to %{limit} images',
} as const;

type Problem = keyof typeof problemText;
type ProblemValues = { limit?: number };

/** The options of a `refine` that fails with the given problem. */
export function problem(key: Problem, values: ProblemValues = {}): { params: ProblemValues & { key: Problem } } {
  return { params: { key, ...values } };
}

function classify(issue: z.core.$ZodRawIssue): [Problem, ProblemValues] | undefined {
  if (issue.code === 'custom' && issue.params?.key) return [issue.params.key as Problem, issue.params];
  if (issue.input === undefined) return ['required', {}];
  if (issue.code === 'invalid_value') return ['choice', {}];
  if (issue.code === 'too_big' && issue.origin === 'array') return ['too_many', { limit: Number(issue.maximum) }];
  if (issue.code === 'invalid_format' && issue.format === 'date') return ['date', {}];
  return undefined;
}

/** Sets the wording of every validation message in this process. */
export function wordProblemsWith(translate: (key: Problem, values: ProblemValues) => string): void {
  z.config({
    customError: (issue) => {
      const known = classify(issue);
      return known && translate(...known);
    },
  });
}

wordProblemsWith((key, { limit }) => problemText[key].replace('%{limit}', String(limit)));
