import { buildServer } from './build-server.ts';
import { readConfiguration } from './configuration.ts';
import { findPendingMigrations } from './database/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { closeOnSignal, runCommand } from './process-lifecycle.ts';

await runCommand(async () => {
  const configuration = readConfiguration(process.env);
  const dependencies = createDependencies(configuration, createLogger('info'), () => new Date());
  await dependencies.mediaStorage.assertAvailable().catch((cause: unknown) => {
    throw new Error('MEDIA_DIRECTORY must be an existing directory', { cause });
  });
  const pendingMigrations = await findPendingMigrations(dependencies.database);
  if (pendingMigrations.length > 0) {
    throw new Error(`Run "npm run db:migrate" first. Pending migrations: ${pendingMigrations.join(', ')}`);
  }
  const server = await buildServer(dependencies);
  await server.listen({ host: configuration.host, port: configuration.port });
  closeOnSignal(() => server.close());
});
