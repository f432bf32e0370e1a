import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import { Refusal } from '../refusal';
import { type Clock, isoTime } from './clock';

export interface Limit {
  name: string;
  points: number;
  seconds: number;
}

export interface Limits {
  /** Spends one of the key's points, or refuses with `rate_limited`. */
  spend(limit: Limit, key: string): Promise<void>;
  reset(limit: Limit, key: string): Promise<void>;
}

export function createLimits(config: Config, clock: Clock): Limits {
  if (config.RATE_LIMITS === 'off') return { spend: async () => {}, reset: async () => {} };

  const limiters = new Map<string, RateLimiterAbstract>();
  function limiterFor({ name, points, seconds }: Limit): RateLimiterAbstract {
    const limiter = limiters.get(name) ?? new RateLimiterMemory({ keyPrefix: name, points, duration: seconds });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async spend(limit, key) {
      try {
        await limiterFor(limit).consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', { retryAt: isoTime(clock.now() + outcome.msBeforeNext) });
      }
    },
    reset: async (limit, key) => void (await limiterFor(limit).delete(key)),
  };
}
