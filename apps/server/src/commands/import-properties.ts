import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { withDatabase } from '../database/with-database.ts';
import { MediaStorage } from '../features/media/media-storage.ts';
import { importFile } from '../features/property-import/import-file.ts';
import { createImportReporter } from '../features/property-import/import-reporter.ts';
import { runCommand } from '../process-lifecycle.ts';
import { readRequiredSetting } from './required-setting.ts';

const USAGE = `Usage: npm run import:properties -- FILE --owner EMAIL [options]

  FILE               CSV, or a Yandex Realty (YRL) feed when the name ends in .xml or .yrl
  --owner EMAIL      the agent who owns new listings that name no owner
  --encoding NAME    the encoding of FILE, such as windows-1251 (default: utf-8)
  --allow-host HOST  download images from HOST even at a private address; may be repeated`;

// No image is decoded twice, so the cache would only hold memory.
sharp.cache(false);
// Each further thread holds its own pixel buffers.
sharp.concurrency(1);

await runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      owner: { type: 'string' },
      encoding: { type: 'string', default: 'utf-8' },
      'allow-host': { type: 'string', multiple: true, default: [] },
      help: { type: 'boolean' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const [fileName] = positionals;
  const ownerEmail = options.owner;
  if (fileName === undefined || positionals.length > 1 || ownerEmail === undefined) {
    throw new Error(USAGE);
  }

  const isComplete = await withDatabase(readRequiredSetting('DATABASE_URL'), (database) =>
    importFile({
      // npm runs scripts in the project's root, and sets INIT_CWD to where the operator is.
      path: resolve(process.env.INIT_CWD ?? '', fileName),
      encoding: options.encoding,
      ownerEmail,
      allowedHosts: options['allow-host'],
      database,
      openMediaStorage: () => new MediaStorage(resolve(readRequiredSetting('MEDIA_DIRECTORY'))),
      reporter: createImportReporter(console),
    }),
  );
  process.exitCode = isComplete ? 0 : 1;
});
