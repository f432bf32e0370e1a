import type { Notice, Person } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { NotificationRow } from './tables';

export function presentNotification(
  { id, kind, refId, read, createdAt }: Omit<NotificationRow, 'userId' | 'actorId'>,
  actor: Person,
): Notice {
  return { id, kind, refId, read: read === 1, createdAt: isoTime(createdAt), actor };
}
