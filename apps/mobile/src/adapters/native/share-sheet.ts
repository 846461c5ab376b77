import { Share } from 'react-native';
import type { ShareSheetAdapter } from '../share-sheet.ts';

export const nativeShareSheet: ShareSheetAdapter = {
  shareText: async (text) => {
    // Given both `message` and `url`, some messengers keep only one.
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
