import type { MediaAdapters } from '@realtor/mobile/src/adapters/media.ts';

export function createPreviewMediaAdapters(): MediaAdapters {
  return {};
}
