import { randomUUID } from 'node:crypto';
import { MissingFileError } from '../../src/adapters/media-store.ts';

/** Keeps the phone's files in memory, and transfers them with `fetch`. */
export class MemoryMediaStore {
  readonly files = new Map<string, Uint8Array>();
  readonly #fetch;

  constructor(fetch) {
    this.#fetch = fetch;
  }

  /** Puts a file on the phone, and returns it as a picker would. */
  addFile(name: string, contentType: string, content: Uint8Array) {
    const uri = `memory://picked/${randomUUID()}`;
    this.files.set(uri, content);
    return { uri, name, contentType, size: content.length };
  }

  async uploadFile({ uri, url, onProgress }) {
    if (!this.files.has(uri)) {
      throw new MissingFileError(`${uri} does not exist`);
    }
    const response = await this.#fetch(url, { method: 'PUT', body: this.files.get(uri) });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }

  async downloadFile({ url, id }) {
    const response = await this.#fetch(url);
    if (!response.ok) {
      throw new Error(`The download got status ${response.status}`);
    }
    this.files.set(getDownloadUri(id), new Uint8Array(await response.arrayBuffer()));
    return getDownloadUri(id);
  }

  async findFile(id: string) {
    return this.files.has(getDownloadUri(id)) ? getDownloadUri(id) : null;
  }

  async deleteFile(id: string) {
    this.files.delete(getDownloadUri(id));
  }

  async deleteAllFiles() {
    this.files.clear();
  }
}

function getDownloadUri(id: string): string {
  return `memory://downloads/${id}`;
}
