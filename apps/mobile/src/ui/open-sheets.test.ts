import { OpenSheets } from './open-sheets.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('closeAll resolves only once the sheet has gone', async () => {
  const openSheets = new OpenSheets();
  const removeSheet = openSheets.addSheet(() => {});
  const onClosed = jest.fn();

  void openSheets.closeAll().then(onClosed);
  await jest.advanceTimersByTimeAsync(500);
  expect(onClosed).not.toHaveBeenCalled();

  removeSheet();
  await jest.advanceTimersByTimeAsync(0);
  expect(onClosed).toHaveBeenCalled();
});

test('closeAll resolves after a second when a sheet never reports that it has gone', async () => {
  const openSheets = new OpenSheets();
  openSheets.addSheet(() => {});
  const onClosed = jest.fn();

  void openSheets.closeAll().then(onClosed);
  await jest.advanceTimersByTimeAsync(1000);

  expect(onClosed).toHaveBeenCalled();
});
