import type { Account, StaffRole } from '@textile/contract';
import type { Config } from '../config';

export function staffRolesOf(config: Config, email: string): StaffRole[] {
  const roles: StaffRole[] = [];
  if (config.MODERATORS.includes(email)) roles.push('moderator');
  if (config.EDITORS.includes(email)) roles.push('editor');
  return roles;
}

export function presentAccount(
  config: Config,
  { userId, email, onboarded }: { userId: string; email: string; onboarded: boolean },
): Account {
  const staffRoles = staffRolesOf(config, email);
  return { user: { id: userId, email, role: staffRoles[0] ?? 'member', staffRoles }, onboarded };
}
