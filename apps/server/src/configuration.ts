import { resolve } from 'node:path';
import { type } from 'arktype';

export interface Configuration {
  databaseUrl: string;
  /** The address to listen on. */
  host: string;
  port: number;
  /** The origin in links and signed URLs, without a trailing slash. */
  publicUrl: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  feedbackEmail: string;
  mediaDirectory: string;
  /** Comma-separated addresses or CIDR ranges of proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string;
}

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;

function isStrongSecret(secret: string): boolean {
  return secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT;
}

function isPublicOrigin(text: string): boolean {
  const url = URL.parse(text);
  const isLoopback = url?.hostname === 'localhost' || url?.hostname === '127.0.0.1';
  return url?.pathname === '/' && (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback));
}

const environmentSchema = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).describe('a postgres:// URL'),
  HOST: type('string > 0').describe('an address to listen on').default('0.0.0.0'),
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  PUBLIC_URL: type('string')
    .narrow(isPublicOrigin)
    .describe('an https:// origin (http:// only for localhost)'),
  JWT_SECRET: type('string')
    .narrow(isStrongSecret)
    .describe(`a random string of at least ${MIN_SECRET_LENGTH} characters (openssl rand -base64 48)`),
  SMTP_URL: type(/^smtps?:\/\//).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: type(/@/).describe('a sender address'),
  FEEDBACK_EMAIL: 'string.email',
  MEDIA_DIRECTORY: type('string > 0').describe('a directory path'),
  TRUSTED_PROXIES: "string = 'loopback'",
});

/** Throws an error that names each missing or weak setting, and never its value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const settings = environmentSchema({ ...environment });
  if (settings instanceof type.errors) {
    const problems = settings.issues.map(({ path, expected }) => `${path.join('.')} must be ${expected}`);
    throw new Error(problems.join('\n'));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    jwtSecret: settings.JWT_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    feedbackEmail: settings.FEEDBACK_EMAIL,
    mediaDirectory: resolve(settings.MEDIA_DIRECTORY),
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}
