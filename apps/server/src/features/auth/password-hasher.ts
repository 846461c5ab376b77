import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Half of libuv's thread pool, which token checks and file reads also need. */
const MAX_CONCURRENT_HASH_COUNT = 2;

export class PasswordHasher {
  readonly #limit = pLimit(MAX_CONCURRENT_HASH_COUNT);

  /** Returns a salted Argon2id hash. */
  hashPassword(password: string): Promise<string> {
    return this.#limit(() => hash(password));
  }

  /** Takes as long without `passwordHash` as with it, so the duration does not reveal an account. */
  async verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
    if (passwordHash === undefined) {
      await this.hashPassword(password);
      return false;
    }
    return this.#limit(() => verify(passwordHash, password));
  }
}
