import pg from 'pg';
import type { Logger } from 'pino';

export const LISTENER_APPLICATION_NAME = 'realtor-listener';
const RECONNECT_DELAY_MS = 1_000;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 5_000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  /** A handler for each channel. */
  handlers: Record<string, (payload: string) => void>;
  /** Notifications are missed from this call until `isListening` is true again. */
  onLoss: () => void;
}

/** Holds one PostgreSQL connection for LISTEN, and replaces it when it is lost. */
export class NotificationListener {
  isListening = false;
  readonly #options: ListenerOptions;
  #client: pg.Client | null = null;
  #timer: NodeJS.Timeout | undefined;

  constructor(options: ListenerOptions) {
    this.#options = options;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#options.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.#client = client;
    client.on('error', (error) => this.#handleLoss(client, error));
    client.on('notification', (notification) => this.#dispatch(notification));
    try {
      await client.connect();
      for (const channel of Object.keys(this.#options.handlers)) {
        await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      this.#handleLoss(client, error);
    }
    if (client === this.#client) {
      this.isListening = true;
      // An idle connection does not notice that the network has dropped it.
      this.#timer = setInterval(() => {
        client.query('SELECT 1').catch((error: unknown) => this.#handleLoss(client, error));
      }, PROBE_INTERVAL_MS);
    }
  }

  async disconnect(): Promise<void> {
    const client = this.#client;
    this.#client = null;
    this.isListening = false;
    clearTimeout(this.#timer);
    await client?.end();
  }

  #dispatch({ channel, payload = '' }: pg.Notification): void {
    try {
      this.#options.handlers[channel]?.(payload);
    } catch (error) {
      // Anyone with a database console can send a malformed payload.
      this.#options.logger.error({ err: error, channel }, 'Notification handler failed');
    }
  }

  #handleLoss(client: pg.Client, error: unknown): void {
    if (client !== this.#client) {
      return;
    }
    this.#options.logger.warn({ err: error }, 'LISTEN connection lost');
    void this.disconnect();
    this.#options.onLoss();
    this.#timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
