import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import type { Dependencies } from '../../src/dependencies.ts';
import { TestBackend } from '../test-backend.ts';
import { ServerProcess } from './server-process.ts';
import { TcpProxy } from './tcp-proxy.ts';

const APPLICATION_NAME = 'server-under-test';

/** A server process that reaches PostgreSQL and SMTP through proxies, and has its own media directory. */
export class Deployment {
  /** Calls the process over HTTP. Its `database` bypasses the proxy. */
  readonly api = new TestBackend();
  readonly server = new ServerProcess();
  readonly databaseProxy = new TcpProxy();
  readonly smtpProxy = new TcpProxy();
  #volumeDirectory = '';

  get mediaDirectory(): string {
    return join(this.#volumeDirectory, 'media');
  }

  async start(templateUrl: string): Promise<void> {
    this.#volumeDirectory = await mkdtemp(join(tmpdir(), 'realtor-volume-'));
    await mkdir(this.mediaDirectory);
    const template = { databaseUrl: templateUrl, mediaDirectory: this.mediaDirectory };
    await this.api.start(template, (dependencies) => this.#configureServer(dependencies));
  }

  async stop(): Promise<void> {
    await this.api.stop();
    await rm(this.#volumeDirectory, { recursive: true });
  }

  /** Does what a fast shutdown of PostgreSQL does: ends each session with an error, and admits no new one. */
  async stopDatabase(): Promise<void> {
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}
    `.execute(this.api.database);
    this.databaseProxy.disconnect();
  }

  async #configureServer({ configuration, database }: Dependencies): Promise<() => Promise<void>> {
    const databaseUrl = await this.databaseProxy.start(configuration.databaseUrl, 5432);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    this.server.environment = {
      DATABASE_URL: databaseUrl.href,
      SMTP_URL: (await this.smtpProxy.start(configuration.smtpUrl, 25)).href,
      HOST: '127.0.0.1',
      PORT: String(configuration.port),
      PUBLIC_URL: configuration.publicUrl,
      JWT_SECRET: configuration.jwtSecret,
      MAIL_FROM: configuration.mailFrom,
      FEEDBACK_EMAIL: configuration.feedbackEmail,
      MEDIA_DIRECTORY: configuration.mediaDirectory,
    };
    return async () => {
      await this.server.stop('SIGKILL');
      await Promise.all([this.databaseProxy.stop(), this.smtpProxy.stop(), database.destroy()]);
    };
  }
}

/** Runs one deployment for the calling test file. Each test begins with a serving process and no fault. */
export function setUpDeployment(): Deployment {
  const deployment = new Deployment();
  beforeAll(() => deployment.start(inject('backendTemplate').databaseUrl));
  beforeEach(async () => {
    if (!deployment.server.isRunning) {
      await deployment.server.start();
    }
  });
  afterEach(() => {
    deployment.databaseProxy.resume();
    deployment.smtpProxy.resume();
  });
  afterAll(() => deployment.stop());
  return deployment;
}
