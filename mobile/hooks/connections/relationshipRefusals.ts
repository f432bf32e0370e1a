import { connectionStatusSchema, type Relationship } from '@textile/contract';
import { t } from '@/i18n';
import { CallFailure, describeFailure } from '@/services/api/failure';
import { formatDate, formatDateAndTime } from '@/utils/dates';

export function explainRefusal(error: unknown, name: string): string {
  if (!(error instanceof CallFailure)) return describeFailure(error);
  const { relationship, canInviteAt, status } = error.details;
  if (error.code === 'not_found') return t('connections.unavailable', { name });
  if (status) return t(`connections.changed.${connectionStatusSchema.parse(status)}`);
  if (relationship?.state === 'received') return t('connections.invitedYou', { name });
  if (relationship?.state === 'connected') return t('connections.alreadyConnected', { name });
  if (!canInviteAt) return describeFailure(error);
  return error.code === 'invitation_cooldown'
    ? t('connections.inviteAgainOn', { name, date: formatDate(canInviteAt) })
    : t('connections.inviteLimitUntil', { date: formatDateAndTime(canInviteAt) });
}

/** Where a refusal says that the two now stand, if it does. */
export function relationshipAfterRefusal(error: unknown): Relationship | undefined {
  if (!(error instanceof CallFailure)) return undefined;
  const { relationship, canInviteAt } = error.details;
  if (error.code === 'invitation_cooldown') return { state: 'none', canInviteAt };
  return error.code === 'not_found' ? { state: 'none' } : relationship;
}
