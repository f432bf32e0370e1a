import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { useAccountDetails } from '@/hooks/auth/useAccountDetails';
import { useRelationshipEvents } from '@/hooks/connections/useRelationshipEvents';
import { useNewsForOffline } from '@/hooks/news/useNews';
import { useNoticeEvents } from '@/hooks/notifications/useNoticeEvents';
import { useDraftPublisher } from '@/hooks/posts/useDraftPublisher';
import { takeLink } from '@/stores/pendingLink';

/** What runs for as long as a member is signed in, whichever screen is open. */
export function Background(): null {
  useAccountDetails();
  useRelationshipEvents();
  useNoticeEvents();
  useDraftPublisher();
  useNewsForOffline();
  useEffect(() => void takeLink().then((path) => path && router.push(path as Href)), []);
  return null;
}
