import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { Account, Session } from '@textile/contract';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { SERVER_URL } from '@/constants/server';
import type { AccountStorage } from '@/services/accountStorage';
import { createQueryClient, persistenceIn } from '@/services/queryCache';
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

/** Holds the screens back until the stored cache is in, so that they open on it, and then connects. */
function WhenRestored({ children }: { children: ReactNode }): ReactNode {
  const isRestoring = useIsRestoring();
  const { transport } = useAccount();

  useEffect(() => {
    if (isRestoring) return;
    const follow = (): void => (onlineManager.isOnline() ? transport.open() : transport.close());
    const stops = [
      onlineManager.subscribe(follow),
      focusManager.subscribe((isFocused) => isFocused && follow()),
      transport.close,
    ];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [isRestoring, transport]);

  return isRestoring ? null : children;
}

interface AccountScopeProps {
  session: Session;
  storage: AccountStorage;
  children: ReactNode;
}

/** One session's query cache and socket. Key it by the token, so that neither outlives it. */
export function AccountScope({ session, storage, children }: AccountScopeProps): ReactNode {
  const [{ client, persistence, transport }] = useState(() => ({
    client: createQueryClient(),
    persistence: persistenceIn(storage),
    transport: createSocketTransport({
      url: SERVER_URL,
      token: session.token,
      onUnauthenticated: () => void expireSession(),
    }),
  }));

  // Events are not kept for an absent client, so whatever is on screen is fetched again on each connection.
  // A first fetch still in flight may predate the connection, and would be joined unless cancelled.
  useEffect(
    () => transport.on('connect', () => void client.cancelQueries().then(() => client.invalidateQueries())),
    [client, transport],
  );

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      <ScopeContext value={{ user: session.user, transport }}>
        <WhenRestored>{children}</WhenRestored>
      </ScopeContext>
    </PersistQueryClientProvider>
  );
}
