import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Agent, errors, request } from 'undici';
import { MAX_URL_BYTE_COUNT } from './image-queue.ts';
import { isPublicAddress } from './public-address.ts';

export interface DownloadLimits {
  maxByteCount: number;
  /** For a whole download, including its redirects. */
  timeoutMs: number;
}

const DEFAULT_LIMITS: DownloadLimits = { maxByteCount: 20 * 1024 * 1024, timeoutMs: 30_000 };
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function createPrivateAddressError(hostname: string): Error {
  return new Error(`${hostname} is a private address; allow it with --allow-host ${hostname}`);
}

/** Downloads over HTTP(S), from public addresses and from `allowedHosts` only. */
export class ImageDownloader {
  readonly #allowedHosts: string[];
  readonly #limits: DownloadLimits;
  readonly #agent: Agent;

  constructor(allowedHosts: string[], limits = DEFAULT_LIMITS) {
    this.#allowedHosts = allowedHosts.map((host) => host.toLowerCase());
    this.#limits = limits;
    this.#agent = new Agent({ maxResponseSize: limits.maxByteCount, connect: { lookup: this.#lookUpHost } });
  }

  /** Rejects with an error whose message is the cause to report. */
  async download(url: string): Promise<Buffer> {
    const signal = AbortSignal.timeout(this.#limits.timeoutMs);
    try {
      return await this.#followRedirects(url, signal);
    } catch (error) {
      if (error instanceof errors.ResponseExceededMaxSizeError) {
        throw new Error(`the file is larger than ${this.#limits.maxByteCount} bytes`);
      }
      throw signal.aborted ? new Error(`the download took longer than ${this.#limits.timeoutMs} ms`) : error;
    }
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }

  async #followRedirects(firstUrl: string, signal: AbortSignal): Promise<Buffer> {
    let url = this.#parseAllowedUrl(firstUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const { statusCode, headers, body } = await request(url, {
        dispatcher: this.#agent,
        signal,
        headers: { accept: 'image/jpeg, image/png, image/webp', 'user-agent': 'realtor-import' },
      });
      if (statusCode === 200) {
        return Buffer.from(await body.arrayBuffer());
      }
      await body.dump();
      if (!REDIRECT_STATUSES.includes(statusCode) || typeof headers.location !== 'string') {
        throw new Error(`the server answered with status ${statusCode}`);
      }
      url = this.#parseAllowedUrl(headers.location, url);
    }
    throw new Error(`there were more than ${MAX_REDIRECT_COUNT} redirects`);
  }

  #parseAllowedUrl(text: string, base?: URL): URL {
    const url = URL.parse(text, base);
    if (!url || !['http:', 'https:'].includes(url.protocol) || Buffer.byteLength(text) > MAX_URL_BYTE_COUNT) {
      throw new Error(`it is not an HTTP(S) URL of at most ${MAX_URL_BYTE_COUNT} bytes`);
    }
    // Node connects to an IP literal without a lookup.
    const hostname = url.hostname.replace(/^\[|\]$/g, '');
    if (isIP(hostname) && !this.#isAllowed(hostname, [hostname])) {
      throw createPrivateAddressError(hostname);
    }
    return url;
  }

  /** Checks the addresses that the socket then connects to, so a second DNS answer cannot differ. */
  readonly #lookUpHost: LookupFunction = (hostname, options, callback) => {
    lookup(hostname, options, (error, result, family) => {
      const addresses = Array.isArray(result) ? result.map(({ address }) => address) : [result];
      const isRefused = !error && !this.#isAllowed(hostname, addresses);
      callback(isRefused ? createPrivateAddressError(hostname) : error, result, family);
    });
  };

  #isAllowed(hostname: string, addresses: string[]): boolean {
    return this.#allowedHosts.includes(hostname) || addresses.every(isPublicAddress);
  }
}
