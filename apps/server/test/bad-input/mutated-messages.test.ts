import { CLOSE_CODES } from '@realtor/domain/sync/live-messages';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openLiveSocket } from '../live-socket.ts';
import { setUpTestApi } from '../test-api.ts';
import { CASE_COUNT, generateValue } from './fuzz-settings.ts';
import { anyJson } from './mutations.ts';

const api = setUpTestApi();

const MESSAGE_TOO_BIG_CODE = 1009;
const DEEPEST_JSON = '['.repeat(4_000) + ']'.repeat(4_000);

test.for([
  'VALUE',
  '{"type":VALUE}',
  '{"type":"authenticate","accessToken":VALUE}',
  '{"type":"subscribe","topics":[VALUE]}',
])('the WebSocket closes with a documented code after %s', async (template) => {
  for (let caseIndex = 0; caseIndex < CASE_COUNT; caseIndex++) {
    const json = await generateValue(
      fc.oneof(anyJson, fc.constant(DEEPEST_JSON)),
      `${template} ${caseIndex}`,
    );
    const { socket, closeCode } = await openLiveSocket(api);

    socket.send(template.replace('VALUE', () => json));

    expect(await closeCode, json.slice(0, 200)).toBeOneOf([
      CLOSE_CODES.invalidMessage,
      CLOSE_CODES.unauthenticated,
      MESSAGE_TOO_BIG_CODE,
    ]);
  }
});
