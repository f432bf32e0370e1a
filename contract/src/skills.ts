import { z } from 'zod';
import { isStorable, lengthOf } from './fields';
import { problem } from './problems';
import { skillKey } from './textKeys';

const MAX_SKILL_LENGTH = 50;
export const SKILL_SEPARATORS = /[,;\r\n\v\f\u0085\u2028\u2029，；﹐﹔、､،؛]/;

/** Splits typed skills at commas, semicolons and new lines, and keeps the first label of each key. */
export function parseSkills(typed: readonly string[]): string[] {
  const labels = new Map<string, string>();
  for (const part of typed.flatMap((entry) => entry.split(SKILL_SEPARATORS))) {
    const label = part.replace(/\s+/g, ' ').trim();
    const key = skillKey(label);
    if (key && !labels.has(key)) labels.set(key, label);
  }
  return [...labels.values()];
}

export function skillList(limit: number): z.ZodArray<z.ZodString> {
  return z
    .array(z.string())
    .overwrite(parseSkills)
    .refine((labels) => labels.every(isStorable), problem('unreadable'))
    .refine(
      (labels) => labels.every((label) => lengthOf(label) <= MAX_SKILL_LENGTH),
      problem('skill_too_long', { limit: MAX_SKILL_LENGTH }),
    )
    .refine((labels) => labels.length <= limit, problem('too_many_skills', { limit }));
}

const MAX_REMEMBERED_KEYS = 20_000;
const rememberedKeys = new Map<string, string>();

/** `skillKey` for saved labels, which recur. Not for raw input, whose size has no bound. */
export function savedSkillKey(label: string): string {
  let key = rememberedKeys.get(label);
  if (key === undefined) {
    if (rememberedKeys.size >= MAX_REMEMBERED_KEYS) rememberedKeys.clear();
    rememberedKeys.set(label, (key = skillKey(label)));
  }
  return key;
}

/** The labels in `theirs` that name a skill which is also in `mine`. */
export function sharedSkills(mine: readonly string[], theirs: readonly string[]): string[] {
  const myKeys = new Set(mine.map(savedSkillKey));
  return theirs.filter((label) => myKeys.has(savedSkillKey(label)));
}

export const NICHE_POINTS = 2;

/** How well a member or a listing matches: 2 for the niche, 1 for each shared skill. */
export function matchScore(sameNiche: boolean, sharedSkillCount: number): number {
  return (sameNiche ? NICHE_POINTS : 0) + sharedSkillCount;
}
