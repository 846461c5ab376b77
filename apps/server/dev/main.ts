import { MailDev } from 'maildev';
import { createDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { closeOnSignal, runCommand } from '../src/process-lifecycle.ts';
import { buildDevServer } from './build-dev-server.ts';
import { METRO_PORT, PREVIEW_PORT, startBundlers } from './bundlers.ts';
import { DEMO_ACCOUNT_NAMES, DEMO_PASSWORD } from './demo/accounts.ts';
import { INBOX_PORT, readDevConfiguration, SMTP_PORT } from './dev-configuration.ts';
import { prepareDatabase } from './prepare-database.ts';

await runCommand(async () => {
  const configuration = readDevConfiguration();
  await prepareDatabase(configuration);

  const smtpCatcher = new MailDev({
    smtp: SMTP_PORT,
    web: INBOX_PORT,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    silent: true,
  });
  await smtpCatcher.start();
  const server = await buildDevServer(
    createDependencies(configuration, createLogger('warn'), () => new Date()),
  );
  await server.listen({ host: configuration.host, port: configuration.port });
  const stopBundlers = await startBundlers(configuration);
  closeOnSignal(() => Promise.all([stopBundlers(), server.close(), smtpCatcher.stop()]));

  console.log(`
  Preview   http://localhost:${PREVIEW_PORT}
  API       ${configuration.publicUrl}  (/openapi.json)
  Inbox     http://localhost:${INBOX_PORT}
  Metro     http://${new URL(configuration.publicUrl).hostname}:${METRO_PORT}  (for a development build)

  Sign in as agent@example.com with password ${DEMO_PASSWORD}
  Accounts at example.com: ${DEMO_ACCOUNT_NAMES.join(', ')}
`);
});
