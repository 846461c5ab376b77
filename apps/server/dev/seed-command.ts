import { readRequiredSetting } from '../src/commands/required-setting.ts';
import { runCommand } from '../src/process-lifecycle.ts';
import { seedEmptyDatabase } from './demo/seed-database.ts';

await runCommand(async () => {
  const isSeeded = await seedEmptyDatabase(
    readRequiredSetting('DATABASE_URL'),
    readRequiredSetting('MEDIA_DIRECTORY'),
  );
  if (!isSeeded) {
    throw new Error('The database already has staff. Demo data goes into an empty database only.');
  }
  console.log('Added the demo data.');
});
