import type { AccountBound } from './accountStore';
import { useDrafts } from './drafts';
import { useOnboarding } from './onboarding';
import { useOutbox } from './outbox';
import { useUnsentNotes } from './unsentNotes';

export const accountStores: readonly AccountBound[] = [useOnboarding, useDrafts, useOutbox, useUnsentNotes];
