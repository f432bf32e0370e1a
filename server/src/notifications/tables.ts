import type { NotificationKind } from '@textile/contract';
import type { Flag } from '../db/store';

export interface NotificationRow {
  id: string;
  userId: string;
  kind: NotificationKind;
  refId: string;
  actorId: string;
  read: Flag;
  createdAt: number;
}

export interface NotificationTables {
  notifications: NotificationRow;
  muted_notifications: { userId: string; kind: NotificationKind };
}
