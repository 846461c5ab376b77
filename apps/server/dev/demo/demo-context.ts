import type { Database } from '../../src/database/database.ts';
import type { MediaStorage } from '../../src/features/media/media-storage.ts';
import type { DemoAccountName } from './accounts.ts';

export interface DemoContext {
  /** The transaction in which the whole seed runs. */
  database: Database;
  mediaStorage: MediaStorage;
  /** Demo dates are relative to this moment. */
  now: Date;
  staffIds: Record<DemoAccountName, string>;
}
