import Share from 'react-native-share';

import type { ShareSheet } from '../ShareSheet';
import { convertPathToUri } from './fileUri';

// iOS's "Save Image" action. The library passes its own short name to UIKit unmapped.
const SAVE_TO_GALLERY_ACTIVITY = 'com.apple.UIKit.activity.SaveToCameraRoll';

export const shareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(convertPathToUri);
    await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      excludedActivityTypes: [SAVE_TO_GALLERY_ACTIVITY],
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
