import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from '../process-lifecycle.ts';
import { readRequiredSetting } from './required-setting.ts';

await runCommand(async () => {
  const appliedNames = await migrateDatabase(readRequiredSetting('DATABASE_URL'));
  console.log(
    appliedNames.length === 0 ? 'The database is up to date.' : `Applied ${appliedNames.join(', ')}.`,
  );
});
