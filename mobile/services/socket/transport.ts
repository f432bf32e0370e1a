import type { ClientEvents, ServerEvents } from '@textile/contract';

export interface TransportEvents extends ServerEvents {
  connect: () => void;
  disconnect: () => void;
}

type AcknowledgementOf<Name extends keyof ClientEvents> = Parameters<NonNullable<Parameters<ClientEvents[Name]>[1]>>[0];

/** The live line to the server. */
export interface Transport {
  isConnected(): boolean;
  /** Returns the function that stops listening. */
  on<Name extends keyof TransportEvents>(name: Name, listener: TransportEvents[Name]): () => void;
  /** Rejects when the line is down or no acknowledgement comes, and then the event may or may not have arrived. */
  request<Name extends keyof ClientEvents>(
    name: Name,
    payload: Parameters<ClientEvents[Name]>[0],
  ): Promise<AcknowledgementOf<Name>>;
  /** Connects now, and again with backoff after every drop, until `close`. */
  open(): void;
  close(): void;
}
