import { Share } from 'react-native';
import { nativeShareSheet } from './share-sheet.ts';

test('passes the link inside the message and no url', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await nativeShareSheet.shareText('See https://example.com/s/1');

  expect(share).toHaveBeenLastCalledWith({ message: 'See https://example.com/s/1' });
});

test('reports a dismissed sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  expect(await nativeShareSheet.shareText('text')).toBe('dismissed');
});
