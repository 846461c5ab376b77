import type { PendingImage } from './images/image-queue.ts';
import type { ImageCounts } from './images/import-images.ts';
import type { ImportCounts, ImportResult } from './import-listings.ts';
import { quoteValue, type Rejection } from './source-record.ts';

const PROGRESS_INTERVAL_MS = 1000;

function formatListingCounts(counts: ImportCounts): string {
  const { createdCount, updatedCount, unchangedCount, rejectedCount } = counts;
  return `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged, ${rejectedCount} rejected`;
}

function formatImageCounts({ attachedCount, failedCount }: ImageCounts): string {
  return `${attachedCount} attached, ${failedCount} failed`;
}

/** Writes progress and totals to `output.log`, and problems to `output.error`. */
export function createImportReporter(output: Pick<Console, 'log' | 'error'>) {
  let lastProgressTime = -Infinity;

  function reportProgress(message: string): void {
    if (performance.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
      lastProgressTime = performance.now();
      output.log(message);
    }
  }

  return {
    reportProblem: (message: string): void => output.error(message),
    reportRejection: ({ line, cause }: Rejection): void => output.error(`line ${line}: ${cause}`),
    reportListingProgress: (counts: ImportCounts): void =>
      reportProgress(`Importing listings: ${formatListingCounts(counts)}…`),
    reportListingResult: (result: ImportResult): void => {
      if (result.readError) {
        output.error(`The import stopped early. ${result.readError.message}`);
      }
      output.log(`Listings: ${formatListingCounts(result)}.`);
    },
    reportImageFailure: ({ externalId, url }: PendingImage, cause: string): void =>
      output.error(`offer ${quoteValue(externalId ?? '')}: image ${quoteValue(url)} failed: ${cause}`),
    reportImageProgress: (counts: ImageCounts): void =>
      reportProgress(`Importing images: ${formatImageCounts(counts)}…`),
    reportImageResult: (counts: ImageCounts): void => output.log(`Images: ${formatImageCounts(counts)}.`),
  };
}
export type ImportReporter = ReturnType<typeof createImportReporter>;
