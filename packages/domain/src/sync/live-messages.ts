import { type } from 'arktype';

export const LIVE_PATH = '/live';
export const REACHABILITY_PATH = '/reachability';

/** The server sends a heartbeat this often. A client that hears nothing for two intervals reconnects. */
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const MAX_TOPIC_COUNT = 20;

export const CLOSE_CODES = {
  invalidMessage: 4400,
  /** The token was refused or the session ended. */
  unauthenticated: 4401,
  /** The server cannot deliver updates for now. */
  unavailable: 4503,
} as const;

const topicSchema = type('0 < string <= 100');

/** `authenticate` comes first. `subscribe` replaces the socket's topics. */
export const clientMessageSchema = type({ type: "'authenticate'", accessToken: 'string' }).or({
  type: "'subscribe'",
  topics: topicSchema.array().atMostLength(MAX_TOPIC_COUNT),
});
export type ClientMessage = typeof clientMessageSchema.infer;

/** Messages say what changed and carry no content, which the client reads through the REST API. */
export const serverMessageSchema = type({ type: "'ready' | 'heartbeat'" })
  .or({ type: "'record'", collection: 'string', id: 'string' })
  .or({ type: "'topic'", topic: 'string' });
export type ServerMessage = typeof serverMessageSchema.infer;
