import { randomUUID } from 'node:crypto';
import { type ErrorBody, errorBodySchema } from '@realtor/domain/api/api-error';
import { type Endpoint, type Output, type RawInput, splitInput } from '@realtor/domain/api/endpoint';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { buildDevServer } from '../dev/build-dev-server.ts';
import { dropDatabase } from '../dev/databases.ts';
import type { Database } from '../src/database/database.ts';
import { createDependencies, type Dependencies } from '../src/dependencies.ts';
import { startSession } from '../src/features/auth/sessions.ts';
import { createLogger } from '../src/logger.ts';
import type { BackendTemplate } from './backend-template.ts';
import { reservePort } from './ports.ts';
import { SmtpCatcher } from './smtp-catcher.ts';
import { cloneDatabase } from './throwaway-databases.ts';

interface EndpointResponse<E extends Endpoint> {
  status: number;
  body?: Output<E>;
  error?: ErrorBody;
}

/** Serves the API at the configured port, and returns the function that stops it and releases `dependencies`. */
type ServerLauncher = (dependencies: Dependencies) => Promise<() => Promise<void>>;

const launchInProcess: ServerLauncher = async (dependencies) => {
  const server = await buildDevServer(dependencies);
  await server.listen({ host: '127.0.0.1', port: dependencies.configuration.port });
  return async () => {
    const closing = server.close();
    server.server.closeAllConnections();
    await closing;
  };
};

/** The real server on loopback, with its own database, SMTP catcher and adjustable clock. */
export class TestBackend {
  readonly smtp = new SmtpCatcher();
  readonly #logLines: string[] = [];
  #clockOffsetMs = 0;
  #running: { stopServer: () => Promise<void>; dependencies: Dependencies } | null = null;

  get dependencies(): Dependencies {
    if (!this.#running) {
      throw new Error('TestBackend.start has not finished');
    }
    return this.#running.dependencies;
  }

  get database(): Database {
    return this.dependencies.database;
  }

  get url(): string {
    return this.dependencies.configuration.publicUrl;
  }

  async start(template: BackendTemplate, launchServer = launchInProcess): Promise<void> {
    const databaseUrl = await cloneDatabase(template.databaseUrl);
    const smtpUrl = await this.smtp.start();
    const port = await reservePort();
    const configuration = {
      databaseUrl,
      smtpUrl,
      host: '127.0.0.1',
      port,
      publicUrl: `http://127.0.0.1:${port}`,
      jwtSecret: randomUUID(),
      mailFrom: 'Agency <agency@example.com>',
      feedbackEmail: 'product@example.com',
      mediaDirectory: template.mediaDirectory,
      trustedProxies: 'loopback',
    };
    const logger = createLogger('info', { write: (line) => this.#logLines.push(line) });
    const dependencies = createDependencies(
      configuration,
      logger,
      () => new Date(Date.now() + this.#clockOffsetMs),
    );
    this.#running = { stopServer: await launchServer(dependencies), dependencies };
  }

  async stop(): Promise<void> {
    await this.#running?.stopServer();
    await this.smtp.stop();
    await dropDatabase(this.dependencies.configuration.databaseUrl);
  }

  advanceClock(durationMs: number): void {
    this.#clockOffsetMs += durationMs;
  }

  setClock(now: Date): void {
    this.#clockOffsetMs = now.getTime() - Date.now();
  }

  readLog(): string {
    return this.#logLines.join('');
  }

  async getAccessToken(user: StaffMember): Promise<string> {
    return (await startSession(this.dependencies, user)).accessToken;
  }

  /** Calls `endpoint` over HTTP as `user`, or signed out when `user` is null. */
  async callAs<E extends Endpoint>(
    user: StaffMember | null,
    endpoint: E,
    input: RawInput<E> & object,
    extraHeaders: Record<string, string> = {},
  ): Promise<EndpointResponse<E>> {
    const { path, fields } = splitInput(endpoint.path, input);
    const url = new URL(path, this.url);
    const headers = new Headers(extraHeaders);
    if (user) {
      headers.set('authorization', `Bearer ${await this.getAccessToken(user)}`);
    }
    if (endpoint.method === 'GET') {
      for (const [name, value] of Object.entries(fields)) {
        [value].flat().forEach((item) => url.searchParams.append(name, String(item)));
      }
    } else {
      headers.set('content-type', 'application/json');
    }
    const body = endpoint.method === 'GET' ? undefined : JSON.stringify(fields);
    const response = await fetch(url, { method: endpoint.method, headers, body });
    const { status } = response;
    if (status >= 400) {
      return { status, error: errorBodySchema.assert(await response.json()) };
    }
    return status === 200 ? { status, body: await response.json() } : { status };
  }
}
