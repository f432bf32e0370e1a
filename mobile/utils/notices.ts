import type { Notice } from '@textile/contract';
import { t } from '@/i18n';

export const noticeText = ({ kind, actor }: Notice): string => t(`notifications.kinds.${kind}`, { name: actor.name });

/** The screen of a notification's subject. */
export function subjectOf({
  kind,
  refId,
  actor,
}: Notice): `/${'member' | 'conversation' | 'post' | 'opportunity'}/${string}` {
  if (kind === 'invitation' || kind === 'acceptance') return `/member/${actor.id}`;
  if (kind === 'message') return `/conversation/${refId}`;
  if (kind === 'comment' || kind === 'like') return `/post/${refId}`;
  return kind === 'application' ? `/opportunity/${refId}/applicants` : `/opportunity/${refId}`;
}
