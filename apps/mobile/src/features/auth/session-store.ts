import { type Session, signOutEndpoint } from '@realtor/domain/auth/endpoints';
import { type StaffMember, staffMemberSchema } from '@realtor/domain/staff/staff-member';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Adapters } from '../../adapters/adapters.ts';
import type { SqliteDatabase } from '../../adapters/sqlite.ts';
import { ApiClient } from '../../api/api-client.ts';
import { isTransientFailure } from '../../api/failures.ts';
import { Transport } from '../../api/transport.ts';
import type { UserScope } from '../../api/user-scope.ts';
import { deleteValue, readValue, writeValue } from '../../offline/key-values.ts';
import { getUserDatabaseName, openUserDatabase } from '../../offline/local-database.ts';

const REFRESH_TOKEN_KEY = 'refresh-token';
const USER_KEY = 'user';

interface SessionDependencies {
  adapters: Pick<Adapters, 'network' | 'sqlite' | 'secureStorage' | 'createId'>;
  deviceDatabase: SqliteDatabase;
  /** Runs before the signed-in screens unmount. */
  closeSheets: () => Promise<void>;
  /** Erases what the app keeps outside the user's database: files, reminders, caller-ID entries. */
  eraseDeviceData: () => Promise<void>;
}

/** Who is signed in on this phone, and their API client and database. */
export class SessionStore {
  /** Null while the sign-in screen shows. */
  scope: UserScope | null = null;
  /** The user who must sign in again. Their cache and queue are still on the phone. */
  expiredUser: StaffMember | null = null;
  /** True after the server reported that the account was deactivated. */
  isDeactivated = false;

  /** For the endpoints that need no session. */
  readonly transport: Transport;
  readonly #dependencies: SessionDependencies;

  constructor(dependencies: SessionDependencies) {
    this.#dependencies = dependencies;
    this.transport = new Transport(dependencies.adapters.network);
    makeObservable(this, { scope: observableRef, expiredUser: observableRef, isDeactivated: observableRef });
  }

  /** Resumes the stored session without waiting for the network. */
  async restore(): Promise<void> {
    const { deviceDatabase, adapters } = this.#dependencies;
    const user = await readValue(deviceDatabase, USER_KEY, staffMemberSchema);
    if (user) {
      await this.#openScope({ user, accessToken: null, isReadOnly: false });
    } else {
      // The iOS keychain outlives a reinstall.
      await adapters.secureStorage.deleteItem(REFRESH_TOKEN_KEY);
    }
  }

  async start(session: Session): Promise<void> {
    if (this.expiredUser && this.expiredUser.id !== session.user.id) {
      // The previous user's database stays, so that their queue is delivered when they next sign in.
      await this.#dependencies.eraseDeviceData();
    }
    await this.#saveSession(session);
    await this.#openScope({ user: session.user, accessToken: session.accessToken, isReadOnly: false });
  }

  /** Shows the expired user's cache while they cannot sign in. */
  async openReadOnly(): Promise<void> {
    if (this.expiredUser) {
      await this.#openScope({ user: this.expiredUser, accessToken: null, isReadOnly: true });
    }
  }

  /** Returns to the sign-in screen and keeps the user's cache and queue. */
  async requireSignIn(): Promise<void> {
    runInAction(() => {
      this.expiredUser = this.scope?.user ?? null;
    });
    await this.#closeScope();
  }

  /** Erases the user's data from the phone, then ends the session on the server if that can be reached. */
  async signOut(): Promise<void> {
    const refreshToken = await this.#dependencies.adapters.secureStorage.getItem(REFRESH_TOKEN_KEY);
    await this.#eraseUser();
    if (refreshToken !== null) {
      await this.transport.send(signOutEndpoint, { refreshToken }).catch((error: unknown) => {
        // The only copy of the token is erased, so an unreachable server lets the session expire.
        if (!isTransientFailure(error)) {
          throw error;
        }
      });
    }
  }

  async #saveSession({ user, refreshToken }: Session): Promise<void> {
    const { adapters, deviceDatabase } = this.#dependencies;
    await adapters.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    await writeValue(deviceDatabase, USER_KEY, user);
    runInAction(() => {
      this.scope &&= { ...this.scope, user };
    });
  }

  async #openScope({
    user,
    accessToken,
    isReadOnly,
  }: {
    user: StaffMember;
    accessToken: string | null;
    isReadOnly: boolean;
  }): Promise<void> {
    const { sqlite, secureStorage, createId } = this.#dependencies.adapters;
    const database = await openUserDatabase(sqlite, user.id);
    const api = new ApiClient({
      transport: this.transport,
      createId,
      accessToken,
      readRefreshToken: () => secureStorage.getItem(REFRESH_TOKEN_KEY),
      saveSession: (session) => this.#saveSession(session),
      onSessionEnded: (reason) =>
        void (reason === 'expired' ? this.requireSignIn() : this.#eraseDeactivatedUser()),
    });
    if (isReadOnly) {
      api.close();
    }
    runInAction(() => {
      this.scope = { user, api, database, isReadOnly };
      this.expiredUser = null;
      this.isDeactivated = false;
    });
  }

  async #closeScope(): Promise<void> {
    await this.#dependencies.closeSheets();
    const { scope } = this;
    runInAction(() => {
      this.scope = null;
    });
    scope?.api.close();
    await scope?.database.close();
  }

  async #eraseDeactivatedUser(): Promise<void> {
    runInAction(() => {
      this.isDeactivated = true;
    });
    await this.#eraseUser();
  }

  async #eraseUser(): Promise<void> {
    const { adapters, deviceDatabase, eraseDeviceData } = this.#dependencies;
    const userId = this.scope?.user.id;
    await this.#closeScope();
    await adapters.secureStorage.deleteItem(REFRESH_TOKEN_KEY);
    if (userId !== undefined) {
      await adapters.sqlite.deleteDatabase(getUserDatabaseName(userId));
    }
    await deleteValue(deviceDatabase, USER_KEY);
    await eraseDeviceData();
  }
}
