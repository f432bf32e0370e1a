import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/contexts/AccountScope';
import type { TransportEvents } from '@/services/socket/transport';

export function useServerEvent<Name extends keyof TransportEvents>(name: Name, listener: TransportEvents[Name]): void {
  const { transport } = useAccount();
  const hear = useEffectEvent((payload: never) => (listener as (payload: never) => void)(payload));
  useEffect(() => transport.on(name, ((payload: never) => hear(payload)) as TransportEvents[Name]), [name, transport]);
}
