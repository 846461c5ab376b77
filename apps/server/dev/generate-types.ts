import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { runCommand } from '../src/process-lifecycle.ts';
import { createMigratedDatabase } from '../test/throwaway-databases.ts';
import { dropDatabase } from './databases.ts';

await runCommand(async () => {
  const databaseUrl = await createMigratedDatabase();
  try {
    execFileSync('kysely-codegen', ['--url', databaseUrl, ...process.argv.slice(2)], {
      cwd: join(import.meta.dirname, '..'),
      stdio: 'inherit',
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
});
