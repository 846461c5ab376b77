import { ApiError } from '@realtor/domain/api/api-error';
import type { Endpoint, Output, RawInput } from '@realtor/domain/api/endpoint';
import { refreshSessionEndpoint, type Session } from '@realtor/domain/auth/endpoints';
import { isTransientFailure, SessionEndedError } from './failures.ts';
import { NotModified, type Transport } from './transport.ts';

const DEFAULT_MAX_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 300;

export interface ApiClientDependencies {
  transport: Transport;
  createId: () => string;
  /** Null after a launch; the first call then refreshes the session. */
  accessToken: string | null;
  readRefreshToken: () => Promise<string | null>;
  saveSession: (session: Session) => Promise<void>;
  onSessionEnded: (reason: 'expired' | 'deactivated') => void;
}

export interface CallOptions {
  /** Defaults to a new key for each write, shared by its attempts. */
  idempotencyKey?: string;
  maxAttemptCount?: number;
  headers?: Record<string, string>;
}

/** Calls endpoints as one signed-in user, with backoff and token refresh. */
export class ApiClient {
  readonly #dependencies: ApiClientDependencies;
  #accessToken: string | null;
  #pendingRefresh: Promise<string> | null = null;
  #isClosed = false;

  constructor(dependencies: ApiClientDependencies) {
    this.#dependencies = dependencies;
    this.#accessToken = dependencies.accessToken;
  }

  /** Rejects with `ApiError`, `ConnectionError` or `SessionEndedError`. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: RawInput<E> & object,
    options: CallOptions = {},
  ): Promise<Output<E>> {
    const { maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT } = options;
    const headers = { ...options.headers };
    if (endpoint.method !== 'GET') {
      headers['idempotency-key'] = options.idempotencyKey ?? this.#dependencies.createId();
    }
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.#sendAuthenticated(endpoint, input, headers);
      } catch (error) {
        if (!isTransientFailure(error) || attemptCount >= maxAttemptCount) {
          throw error;
        }
      }
      await new Promise<void>((resolve) =>
        setTimeout(resolve, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1)),
      );
    }
  }

  /** Makes one conditional attempt, and returns null when the resource still has `etag`. */
  async callIfModified<E extends Endpoint>(
    endpoint: E,
    input: RawInput<E> & object,
    etag: string,
  ): Promise<Output<E> | null> {
    try {
      return await this.call(endpoint, input, { maxAttemptCount: 1, headers: { 'if-none-match': etag } });
    } catch (error) {
      if (error instanceof NotModified) {
        return null;
      }
      throw error;
    }
  }

  /** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh. */
  getAccessToken(rejectedToken?: string): Promise<string> {
    if (this.#accessToken !== null && this.#accessToken !== rejectedToken) {
      return Promise.resolve(this.#accessToken);
    }
    this.#pendingRefresh ??= this.#refreshSession().finally(() => {
      this.#pendingRefresh = null;
    });
    return this.#pendingRefresh;
  }

  /** Makes calls in flight and all later calls reject with `SessionEndedError`. */
  close(): void {
    this.#isClosed = true;
  }

  async #sendAuthenticated<E extends Endpoint>(
    endpoint: E,
    input: RawInput<E> & object,
    headers: Record<string, string>,
  ): Promise<Output<E>> {
    const sendWithToken = (token: string): Promise<Output<E>> =>
      this.#send(endpoint, input, { ...headers, authorization: `Bearer ${token}` });
    const accessToken = await this.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        return sendWithToken(await this.getAccessToken(accessToken));
      }
      throw error;
    }
  }

  async #refreshSession(): Promise<string> {
    const refreshToken = await this.#dependencies.readRefreshToken();
    if (refreshToken === null) {
      throw this.#endSession('expired');
    }
    try {
      const session = await this.#send(refreshSessionEndpoint, { refreshToken });
      await this.#dependencies.saveSession(session);
      this.#accessToken = session.accessToken;
      return session.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        throw this.#endSession(error.code === 'account_deactivated' ? 'deactivated' : 'expired');
      }
      throw error;
    }
  }

  async #send<E extends Endpoint>(
    endpoint: E,
    input: RawInput<E> & object,
    headers?: Record<string, string>,
  ): Promise<Output<E>> {
    this.#assertOpen();
    try {
      return await this.#dependencies.transport.send(endpoint, input, headers);
    } finally {
      this.#assertOpen();
    }
  }

  #assertOpen(): void {
    if (this.#isClosed) {
      throw new SessionEndedError('The API client is closed');
    }
  }

  #endSession(reason: 'expired' | 'deactivated'): SessionEndedError {
    if (!this.#isClosed) {
      this.close();
      this.#dependencies.onSessionEnded(reason);
    }
    return new SessionEndedError(`The session ended: ${reason}`);
  }
}
