import type { Notice } from '@textile/contract';

/** Where notifications come from. A push vendor would be another implementation of this. */
export interface PushGateway {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(listener: (notice: Notice) => void): () => void;
  unregister(): Promise<void>;
}
