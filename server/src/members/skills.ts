import { savedSkillKey } from '@textile/contract';

/** The keys of a row's `skills` column. Saving merged its duplicates. */
export function skillKeysOf({ skills }: { skills: string }): string[] {
  return (JSON.parse(skills) as string[]).map(savedSkillKey);
}
