import type { NotificationKind } from '@textile/contract';
import type { IconName } from '@/components/ui/Icon';

export const NOTICE_ICONS: Record<NotificationKind, IconName> = {
  invitation: 'person-add',
  acceptance: 'people',
  message: 'chatbubble',
  comment: 'chatbox-ellipses',
  like: 'heart',
  application: 'document-text',
  application_shortlisted: 'star',
  application_declined: 'document-text',
  opportunity_match: 'briefcase',
};
