import type { Account, Session } from '@textile/contract';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { type AccountStorage, openAccountStorage } from '@/services/accountStorage';
import { type AccountCache, openAccountCache } from '@/services/queryCache';
import { secretStorage } from '@/services/secretStorage';
import { accountStores } from './accountStores';
import { closeSheet } from './sheet';

const SESSION_KEY = 'session';

interface SessionState {
  isRestored: boolean;
  session?: Session;
  storage?: AccountStorage;
  cache?: AccountCache;
  /** Why there is no session, if there was one. */
  ended?: 'expired' | 'signed_out';
  /** The member asked to delete the account, and no answer came. */
  mayBeDeleted?: boolean;
}

export const useSession = create<SessionState>(() => ({ isRestored: false }));

/** Reads what the account stored before any screen is drawn: a navigator that mounts late loses the address. */
async function open(session: Session): Promise<void> {
  const storage = openAccountStorage(session.user.id);
  const [cache] = await Promise.all([openAccountCache(storage), ...accountStores.map((store) => store.open(storage))]);
  useSession.setState({ session, storage, cache, ended: undefined });
}

async function close(ended: SessionState['ended']): Promise<void> {
  useSession.getState().storage?.close();
  useSession.setState({ session: undefined, storage: undefined, cache: undefined, mayBeDeleted: false, ended });
  for (const store of accountStores) store.close();
  closeSheet();
  await secretStorage.removeItem(SESSION_KEY);
}

export async function restoreSession(): Promise<void> {
  // Android may rebuild the screens of a running app, whose account is open already.
  if (useSession.getState().isRestored) return;
  try {
    const stored = await secretStorage.getItem(SESSION_KEY);
    if (stored) await open(JSON.parse(stored) as Session);
  } finally {
    useSession.setState({ isRestored: true });
  }
}

export async function beginSession(session: Session): Promise<void> {
  await secretStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await open(session);
}

export async function updateAccount(change: Partial<Account>): Promise<void> {
  const current = useSession.getState().session;
  if (!current) return;
  const session = { ...current, ...change };
  useSession.setState({ session });
  await secretStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** After a 401. What the account stored waits for that same account, unless this is the answer to its deletion. */
export async function expireSession(): Promise<void> {
  const { session, mayBeDeleted } = useSession.getState();
  if (session) await (mayBeDeleted ? wipeSession() : close('expired'));
}

/** After sign-out or deletion. Nothing of the account stays on the device. */
export async function wipeSession(): Promise<void> {
  const { session, storage } = useSession.getState();
  if (!session) return;
  await close('signed_out');
  await storage?.wipe();
  await Promise.all([Image.clearDiskCache(), ...accountStores.map((store) => store.wipeFiles(session.user.id))]);
}
