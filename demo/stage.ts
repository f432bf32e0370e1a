import type { HttpClient } from '../bench/client';
import type { Role } from './cast';

export interface Actor {
  id: string;
  token: string;
}

/** What the demo's scenes work with. Everything goes through the API, as members would do it. */
export interface DemoStage extends Pick<HttpClient, 'call' | 'upload'> {
  url: string;
  actors: Record<Role, Actor>;
  /** Sets the server's clock. */
  hoursAgo(hours: number): void;
}
