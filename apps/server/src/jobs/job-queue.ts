import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { type Database, DATABASE_TIMEOUT_MS } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';

export interface Job {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** How often a run that throws is repeated, with exponential backoff. */
  retryLimit: number;
  /** `data` is what was enqueued, possibly by an earlier release, so the job parses it. */
  run: (dependencies: Dependencies, data: unknown) => Promise<void>;
}

const POOL_SIZE = 2;
const POLLING_INTERVAL_SECONDS = 1;
const FIRST_RETRY_DELAY_SECONDS = 2;
const MAX_RETRY_DELAY_SECONDS = 3600;
/** A running job that is silent this long has lost its process, and is retried. */
const HEARTBEAT_SECONDS = 10;

export function createJobQueue(databaseUrl: string, logger: Logger): PgBoss {
  // pg-boss has no options for these, and a query that hangs would stop its worker for good.
  const url = new URL(databaseUrl);
  url.searchParams.set('query_timeout', String(DATABASE_TIMEOUT_MS));
  url.searchParams.set('statement_timeout', String(DATABASE_TIMEOUT_MS));
  const jobQueue = new PgBoss({
    connectionString: url.href,
    max: POOL_SIZE,
    migrate: false,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  return jobQueue;
}

export async function startJobs(jobs: Job[], dependencies: Dependencies): Promise<void> {
  const { jobQueue, logger } = dependencies;
  await jobQueue.start();
  for (const { name, schedule, run } of jobs) {
    await jobQueue.createQueue(name);
    if (schedule) {
      await jobQueue.schedule(name, schedule);
    }
    await jobQueue.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, async ([job]) => {
      try {
        await run(dependencies, job?.data);
      } catch (error) {
        logger.error({ err: error, job: name }, 'Job failed');
        throw error;
      }
    });
  }
}

/** When `database` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(
  jobQueue: PgBoss,
  database: Database,
  job: Job,
  data: object,
): Promise<void> {
  await jobQueue.send(job.name, data, {
    db: fromKysely(database),
    heartbeatSeconds: HEARTBEAT_SECONDS,
    retryLimit: job.retryLimit,
    retryBackoff: true,
    retryDelay: FIRST_RETRY_DELAY_SECONDS,
    retryDelayMax: MAX_RETRY_DELAY_SECONDS,
  });
}
