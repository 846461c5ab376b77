import { requireNativeModule } from 'expo';
import { createNativeCallerId } from './caller-id.ts';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function replaceEntriesWithResult(errorCode) {
  requireNativeModule.mockReturnValue({ replaceEntries: async () => errorCode });
  return createNativeCallerId().replaceEntries('');
}

test.each([
  [null, 'replaced'],
  [6, 'replaced'],
  [2, 'busy'],
  [7, 'busy'],
])('reports reload result %s as %s', async (errorCode, expected) => {
  expect(await replaceEntriesWithResult(errorCode)).toBe(expected);
});

test('rejects with the code of any other reload error', async () => {
  await expect(replaceEntriesWithResult(102)).rejects.toThrow('code 102');
});
