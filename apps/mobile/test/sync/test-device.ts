import { randomUUID } from 'node:crypto';
import type { Session } from '@realtor/domain/auth/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { startSession } from '@realtor/server/src/features/auth/sessions';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { onTestFinished } from 'vitest';
import type { SqliteDatabase } from '../../src/adapters/sqlite.ts';
import { ApiClient } from '../../src/api/api-client.ts';
import { Transport } from '../../src/api/transport.ts';
import type { CollectionDefinition } from '../../src/offline/collection-definition.ts';
import type { ConflictReport } from '../../src/offline/conflict-log.ts';
import { openUserDatabase } from '../../src/offline/local-database.ts';
import { OfflineStore } from '../../src/offline/offline-store.ts';
import { createNodeSqlite } from '../fakes/node-sqlite.ts';
import { FaultyNetwork } from './faulty-network.ts';
import { ManualClock } from './manual-clock.ts';

export interface DeviceOptions {
  collections: CollectionDefinition[];
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs?: number;
}

interface AppProcess {
  api: ApiClient;
  database: SqliteDatabase;
  offline: OfflineStore;
}

/** A phone without screens: the app's API client and sync code, on SQLite, against a real server. */
export class TestDevice {
  readonly network = new FaultyNetwork();
  readonly clock: ManualClock;
  readonly announcedConflicts: ConflictReport[] = [];
  sessionEndReason: string | null = null;
  readonly #backend: TestBackend;
  readonly #collections: CollectionDefinition[];
  readonly #sqlite = createNodeSqlite();
  #session: Session;
  #process: AppProcess | null = null;

  /** Signs `user` in on a new phone that has not synced yet, and that stops when the test ends. */
  static async create(backend: TestBackend, user: StaffMember, options: DeviceOptions): Promise<TestDevice> {
    const device = new TestDevice(backend, await startSession(backend.dependencies, user), options);
    onTestFinished(() => device.#terminate());
    await device.restart();
    return device;
  }

  constructor(backend: TestBackend, session: Session, { collections, clockOffsetMs = 0 }: DeviceOptions) {
    this.#backend = backend;
    this.#session = session;
    this.#collections = collections;
    this.clock = new ManualClock(() => new Date(backend.dependencies.getNow().getTime() + clockOffsetMs));
  }

  get user(): StaffMember {
    return this.#session.user;
  }

  get offline(): OfflineStore {
    return this.#getProcess().offline;
  }

  get api(): ApiClient {
    return this.#getProcess().api;
  }

  get database(): SqliteDatabase {
    return this.#getProcess().database;
  }

  sync(): Promise<void> {
    return this.offline.loop.sync();
  }

  /** Ends the app without waiting for its requests, and launches it. Only SQLite and the refresh token survive. */
  async restart({ isReadOnly = false } = {}): Promise<void> {
    await this.#terminate();
    const apiUrl = this.#backend.url;
    const api = new ApiClient({
      transport: new Transport({ apiUrl, fetch: this.network.fetch }),
      createId: randomUUID,
      accessToken: null,
      readRefreshToken: async () => this.#session.refreshToken,
      saveSession: async (session) => {
        this.#session = session;
      },
      onSessionEnded: (reason) => {
        this.sessionEndReason = reason;
      },
    });
    const database = await openUserDatabase(this.#sqlite, this.user.id);
    const offline = new OfflineStore({
      user: this.user,
      api,
      database,
      network: { apiUrl, openSocket: (url) => new WebSocket(url) },
      clock: this.clock,
      createId: randomUUID,
      collections: this.#collections,
      isReadOnly,
      onConflict: (report) => this.announcedConflicts.push(report),
    });
    this.#process = { api, database, offline };
    await offline.start();
  }

  async #terminate(): Promise<void> {
    this.#process?.offline.stop();
    this.#process?.api.close();
    await this.#process?.database.close();
    this.#process = null;
  }

  #getProcess(): AppProcess {
    if (!this.#process) {
      throw new Error('The app is not running');
    }
    return this.#process;
  }
}
