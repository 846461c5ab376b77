import { createReadStream } from 'node:fs';

/** Yields the text of the file at `path` in chunks, without a BOM. Throws on bytes that are not valid `encoding`. */
export async function* readText(path: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(path)) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error instanceof TypeError && 'code' in error && error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new Error(
        `${path} is not valid ${encoding} text. Name its encoding with --encoding; Russian Excel writes windows-1251.`,
      );
    }
    throw error;
  }
}
