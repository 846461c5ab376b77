import type { MediaAdapters } from '../media.ts';

export function createNativeMediaAdapters(): MediaAdapters {
  return {};
}
