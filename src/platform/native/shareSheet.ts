import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../ShareSheet';
import type { Unsubscribe } from '../Unsubscribe';
import { appLifecycle } from './appLifecycle';
import { convertPathToUri } from './fileUri';

// iOS's "Save Image" action. The library passes its own short name to UIKit unmapped.
const SAVE_TO_GALLERY_ACTIVITY = 'com.apple.UIKit.activity.SaveToCameraRoll';

/**
 * On Android, `Share.open` stays pending when the chosen app ends with a result code other than
 * RESULT_OK or RESULT_CANCELED, so the return to the foreground also resolves this call.
 */
async function openShareSheet(options: ShareOptions): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const foregroundEvent = new Promise<void>((resolve) => {
    unsubscribe = appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) {
        resolve();
      }
    });
  });
  try {
    await Promise.race([Share.open({ ...options, failOnCancel: false }), foregroundEvent]);
  } finally {
    unsubscribe?.();
  }
}

export const shareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(convertPathToUri);
    await openShareSheet({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      excludedActivityTypes: [SAVE_TO_GALLERY_ACTIVITY],
    });
  },

  shareText: (text) => openShareSheet({ message: text }),
};
