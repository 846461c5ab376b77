import { hash } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts attempts in PostgreSQL, so a limit holds across server processes. Do not call it inside a transaction. */
export class RateLimiter {
  readonly #pool: pg.Pool;

  constructor(pool: pg.Pool) {
    this.#pool = pool;
  }

  /** Counts one attempt by `subject`, and throws a 429 error past `limit`. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.#createStore(limit).consume(hash('sha256', subject));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const seconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError(
          429,
          'rate_limited',
          `More than ${limit.maxCount} attempts; retry in ${seconds} s`,
        );
      }
      throw rejection;
    }
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.#createStore(limit).delete(hash('sha256', subject));
  }

  #createStore({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.#pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
  }
}
