import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { Account, Session } from '@textile/contract';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { SERVER_URL } from '@/constants/server';
import { fetchAfresh } from '@/services/fetchAfresh';
import type { AccountCache } from '@/services/queryCache';
import { createSocketTransport } from '@/services/socket/socketTransport';
import type { Transport } from '@/services/socket/transport';
import { expireSession } from '@/stores/session';

interface Scope {
  user: Account['user'];
  transport: Transport;
}

const ScopeContext = createContext<Scope | null>(null);

/** The signed-in member and their live line, for any screen under `(app)`. */
export function useAccount(): Scope {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('useAccount needs an AccountScope above it');
  return scope;
}

/** Keeps the socket open while the phone is online, until the returned function is called. */
function stayConnected(transport: Transport): () => void {
  const follow = (): void => (onlineManager.isOnline() ? transport.open() : transport.close());
  const stops = [
    onlineManager.subscribe(follow),
    focusManager.subscribe((isFocused) => isFocused && follow()),
    transport.close,
  ];
  follow();
  return () => stops.forEach((stop) => stop());
}

interface AccountScopeProps {
  session: Session;
  cache: AccountCache;
  children: ReactNode;
}

/** One session's query cache and socket. Key it by the token, so that neither outlives it. */
export function AccountScope({ session, cache: { client, keepSaved }, children }: AccountScopeProps): ReactNode {
  const [transport] = useState(() =>
    createSocketTransport({ url: SERVER_URL, token: session.token, onUnauthenticated: () => void expireSession() }),
  );

  useEffect(() => keepSaved(), [keepSaved]);
  // Events are not kept for an absent client, so whatever is on screen is fetched again on each connection.
  useEffect(() => transport.on('connect', () => fetchAfresh(client)), [client, transport]);
  useEffect(() => stayConnected(transport), [transport]);

  return (
    <QueryClientProvider client={client}>
      <ScopeContext value={{ user: session.user, transport }}>{children}</ScopeContext>
    </QueryClientProvider>
  );
}
