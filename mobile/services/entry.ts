import { accountsApi, type Session } from '@textile/contract';
import { router } from 'expo-router';
import { useEntry } from '@/stores/entry';
import { beginSession } from '@/stores/session';
import { call } from './api/client';

interface CodeRequest {
  email: string;
  /** Given for a sign-up. */
  password?: string;
  isRecovery?: boolean;
}

export async function askForCode({ email, password, isRecovery }: CodeRequest): Promise<void> {
  if (password) await call(accountsApi.signUp, { body: { email, password } });
  else await call(accountsApi.requestCode, { body: { email } });
  useEntry.setState({ email, password, isRecovery });
  router.push('/verify');
}

export async function enter(session: Session): Promise<void> {
  await beginSession(session);
  useEntry.setState({ email: '' }, true);
}
