import {
  CLOSE_CODES,
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  MAX_TOPIC_COUNT,
  type ServerMessage,
} from '@realtor/domain/sync/live-messages';
import type { NetworkAdapter } from '../adapters/network.ts';
import type { ApiClient } from '../api/api-client.ts';
import type { Clock } from './clock.ts';
import { RetryTimer } from './retry-timer.ts';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

interface LiveConnectionDependencies {
  network: Pick<NetworkAdapter, 'apiUrl' | 'openSocket'>;
  api: Pick<ApiClient, 'getAccessToken'>;
  clock: Clock;
  onRecordChange: (collection: string, id: string) => void;
  /** Called when the connection is established or lost. Messages may have been missed in both cases. */
  onStateChange: () => void;
  onError: (error: unknown) => void;
}

/** Keeps one WebSocket open between `open` and `close`, and reconnects with backoff. */
export class LiveConnection {
  readonly #dependencies: LiveConnectionDependencies;
  readonly #retryTimer: RetryTimer;
  #subscriptions: { topic: string; listener: () => void }[] = [];
  #socket: WebSocket | null = null;
  #isReady = false;
  #accessToken: string | undefined;
  #rejectedToken: string | undefined;
  #cancelSilenceTimer = (): void => undefined;

  constructor(dependencies: LiveConnectionDependencies) {
    this.#dependencies = dependencies;
    this.#retryTimer = new RetryTimer(dependencies.clock, () => this.open());
  }

  open(): void {
    if (this.#socket) {
      return;
    }
    const { apiUrl, openSocket } = this.#dependencies.network;
    const socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}${LIVE_PATH}`);
    socket.onopen = () => void this.#authenticate(socket);
    socket.onmessage = ({ data }) => this.#handleMessage(JSON.parse(String(data)));
    socket.onclose = ({ code }) => this.#handleLoss(code);
    this.#socket = socket;
    this.#restartSilenceTimer();
  }

  close(): void {
    this.#retryTimer.reset();
    this.#releaseSocket();
  }

  /** Calls `listener` when `topic` changes and after each reconnection. Returns the function that unsubscribes. */
  subscribe(topic: string, listener: () => void): () => void {
    const subscription = { topic, listener };
    this.#subscriptions = [...this.#subscriptions, subscription];
    this.#sendTopics();
    return () => {
      this.#subscriptions = this.#subscriptions.filter((other) => other !== subscription);
      this.#sendTopics();
    };
  }

  async #authenticate(socket: WebSocket): Promise<void> {
    try {
      const accessToken = await this.#dependencies.api.getAccessToken(this.#rejectedToken);
      if (socket === this.#socket) {
        this.#accessToken = accessToken;
        this.#send({ type: 'authenticate', accessToken });
      }
    } catch (error) {
      // The server closes a socket that does not authenticate, which schedules the next attempt.
      this.#dependencies.onError(error);
    }
  }

  #handleMessage(message: ServerMessage): void {
    this.#restartSilenceTimer();
    if (message.type === 'ready') {
      this.#isReady = true;
      this.#retryTimer.reset();
      this.#sendTopics();
      this.#subscriptions.forEach(({ listener }) => listener());
      this.#dependencies.onStateChange();
    } else if (message.type === 'record') {
      this.#dependencies.onRecordChange(message.collection, message.id);
    } else if (message.type === 'topic') {
      this.#subscriptions
        .filter(({ topic }) => topic === message.topic)
        .forEach(({ listener }) => listener());
    }
  }

  #handleLoss(closeCode?: number): void {
    if (closeCode === CLOSE_CODES.unauthenticated) {
      this.#rejectedToken = this.#accessToken;
    }
    this.#releaseSocket();
    this.#retryTimer.schedule();
    this.#dependencies.onStateChange();
  }

  #releaseSocket(): void {
    this.#cancelSilenceTimer();
    if (this.#socket) {
      this.#socket.onopen = null;
      this.#socket.onmessage = null;
      this.#socket.onclose = null;
      this.#socket.close();
    }
    this.#socket = null;
    this.#isReady = false;
  }

  /** A suspended phone can lose its socket without a close event. */
  #restartSilenceTimer(): void {
    this.#cancelSilenceTimer();
    this.#cancelSilenceTimer = this.#dependencies.clock.setTimer(
      () => this.#handleLoss(),
      SILENCE_TIMEOUT_MS,
    );
  }

  #sendTopics(): void {
    if (this.#isReady) {
      const topics = this.#subscriptions.slice(-MAX_TOPIC_COUNT).map(({ topic }) => topic);
      this.#send({ type: 'subscribe', topics });
    }
  }

  #send(message: ClientMessage): void {
    this.#socket?.send(JSON.stringify(message));
  }
}
