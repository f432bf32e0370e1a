import { problemText, type RefusalCode, refusals } from '@textile/contract';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import connections from './connections.json';
import discovery from './discovery.json';
import members from './members.json';
import moderation from './moderation.json';
import network from './network.json';
import news from './news.json';
import notifications from './notifications.json';
import opportunities from './opportunities.json';
import posts from './posts.json';
import profile from './profile.json';
import settings from './settings.json';

const refusalText = Object.fromEntries(Object.entries(refusals).map(([code, { message }]) => [code, message]));

export const en = {
  auth,
  chat,
  common,
  connections,
  discovery,
  members,
  moderation,
  network,
  news,
  notifications,
  opportunities,
  posts,
  profile,
  settings,
  problems: problemText,
  refusals: refusalText as Record<RefusalCode, string>,
};
