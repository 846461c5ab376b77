import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpDeployment } from './deployment.ts';
import { RECOVERY_TIMEOUT } from './paused-calls.ts';
import { sendFeedback } from './service-checks.ts';

const { api, server, smtpProxy } = setUpDeployment();

async function countActiveJobs() {
  const { rows } = await sql`
    SELECT FROM pgboss.job WHERE name = 'mail-feedback' AND state = 'active'
  `.execute(api.database);
  return rows.length;
}

test('the next process runs a job whose process was killed', async () => {
  smtpProxy.hang();
  const feedback = await sendFeedback(api);
  await expect.poll(countActiveJobs, RECOVERY_TIMEOUT).toBe(1);

  await server.stop('SIGKILL');
  smtpProxy.resume();
  await server.start();

  await feedback.waitUntilMailed();
  expect(feedback.countMails()).toBe(1);
});
