import { accounts } from './accounts/feature';
import { chat } from './chat/feature';
import { connections } from './connections/feature';
import { discovery } from './discovery/feature';
import { media } from './media/feature';
import { members } from './members/feature';
import { moderation } from './moderation/feature';
import { news } from './news/feature';
import { notifications } from './notifications/feature';
import { opportunities } from './opportunities/feature';
import { posts } from './posts/feature';
import { profiles } from './profiles/feature';
import type { Feature } from './feature';
import { service } from './service';

export const features: readonly Feature[] = [
  service,
  accounts,
  members,
  profiles,
  connections,
  chat,
  discovery,
  notifications,
  media,
  posts,
  opportunities,
  news,
  moderation,
];
