import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Configuration } from './configuration.ts';
import { createDatabase, createPoolWithTimeouts, type Database } from './database/database.ts';
import { PasswordHasher } from './features/auth/password-hasher.ts';
import { MediaStorage } from './features/media/media-storage.ts';
import { UrlSigner } from './features/media/url-signer.ts';
import { RateLimiter } from './http/rate-limiter.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { Mailer } from './mail/mailer.ts';

export interface Dependencies {
  configuration: Configuration;
  logger: Logger;
  getNow: () => Date;
  database: Database;
  jobQueue: PgBoss;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  urlSigner: UrlSigner;
  rateLimiter: RateLimiter;
  passwordHasher: PasswordHasher;
}

export function createDependencies(
  configuration: Configuration,
  logger: Logger,
  getNow: () => Date,
): Dependencies {
  const pool = createPoolWithTimeouts(configuration.databaseUrl, logger);
  const database = createDatabase(pool);
  return {
    configuration,
    logger,
    getNow,
    database,
    jobQueue: createJobQueue(configuration.databaseUrl, logger),
    mailer: new Mailer(configuration),
    mediaStorage: new MediaStorage(configuration.mediaDirectory),
    urlSigner: new UrlSigner(configuration, getNow),
    rateLimiter: new RateLimiter(pool),
    passwordHasher: new PasswordHasher(),
  };
}
