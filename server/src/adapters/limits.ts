import type { Redis } from 'ioredis';
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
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

function createLimiter({ name, points, seconds }: Limit, redis: Redis | undefined): RateLimiterAbstract {
  const options = { keyPrefix: `limit:${name}`, points, duration: seconds };
  const local = new RateLimiterMemory(options);
  // While Redis is away, each server counts by itself.
  return redis ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: local }) : local;
}

export function createLimits(config: Config, clock: Clock, redis?: Redis): Limits {
  if (config.RATE_LIMITS === 'off') return { spend: async () => {}, reset: async () => {} };

  const limiters = new Map<string, RateLimiterAbstract>();
  function limiterFor(limit: Limit): RateLimiterAbstract {
    const limiter = limiters.get(limit.name) ?? createLimiter(limit, redis);
    limiters.set(limit.name, limiter);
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
