import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileViewer } from './file-viewer.ts';

jest.mock('expo-sharing');

const file = { uri: 'file:///cache/Contract.pdf', name: 'Contract.pdf', contentType: 'application/pdf' };

test("opens the system's viewer", async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  await nativeFileViewer.openFile(file);

  expect(preview).toHaveBeenCalledWith({ title: 'Contract.pdf', mimeType: 'application/pdf' });
});

test('opens the share sheet when no app can view the file', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

  await nativeFileViewer.openFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/pdf' }));
});
