import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../test/render-app.tsx';
import { fillField } from '../../../test/screen-actions.ts';
import { createTestDevice } from '../../../test/test-device.ts';

const AGENT_ID = "(SELECT id FROM staff WHERE email = 'agent@example.com')";

test.each([
  ['requests', "SELECT id FROM client_requests WHERE client_name = 'Maria Kuznetsova'"],
  ['internal-requests', `SELECT id FROM internal_requests WHERE author_id = ${AGENT_ID}`],
  ['news', 'SELECT id FROM news WHERE published_at < now()'],
])('a comment draft in %s survives a restart', async (route, threadQuery) => {
  const device = await createTestDevice('agent');
  const [{ id }] = await device.backend.runSql(threadQuery);
  await launchApp(device, `/${route}/${id}`);
  await fillField('Add a comment', 'Half a thought');

  await screen.unmount();
  await launchApp(device, `/${route}/${id}`);

  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought'));
});
