import { extname } from 'node:path';
import type { Database } from '../../database/database.ts';
import type { MediaStorage } from '../media/media-storage.ts';
import { readCsv } from './csv/read-csv.ts';
import { readFeed } from './feed/read-feed.ts';
import { ImageDownloader } from './images/image-downloader.ts';
import { importImages } from './images/import-images.ts';
import { importListings } from './import-listings.ts';
import type { ImportReporter } from './import-reporter.ts';
import { readText } from './read-text.ts';

const FEED_EXTENSIONS = ['.xml', '.yrl'];

export interface FileImport {
  path: string;
  encoding: string;
  ownerEmail: string;
  /** Hosts whose images are downloaded even from a private address. */
  allowedHosts: string[];
  database: Database;
  /** Called for feeds only, so that a CSV import needs no media directory. */
  openMediaStorage: () => MediaStorage;
  reporter: ImportReporter;
}

/** Imports the listings of a file and then their images. Returns true when every record was imported. */
export async function importFile(fileImport: FileImport): Promise<boolean> {
  const { path, encoding, ownerEmail, allowedHosts, database, reporter } = fileImport;
  const isFeed = FEED_EXTENSIONS.includes(extname(path).toLowerCase());
  const mediaStorage = isFeed ? fileImport.openMediaStorage() : null;
  const chunks = readText(path, encoding);
  const records = isFeed ? readFeed(chunks) : readCsv(chunks, reporter.reportProblem);

  const result = await importListings(database, records, {
    ownerEmail,
    reportRejection: reporter.reportRejection,
    reportProgress: reporter.reportListingProgress,
  });
  reporter.reportListingResult(result);

  if (mediaStorage) {
    const downloader = new ImageDownloader(allowedHosts);
    const imageCounts = await importImages({
      database,
      mediaStorage,
      downloader,
      importId: result.importId,
      reportFailure: reporter.reportImageFailure,
      reportProgress: reporter.reportImageProgress,
    }).finally(() => downloader.close());
    reporter.reportImageResult(imageCounts);
  }
  return result.rejectedCount === 0 && result.readError === null;
}
