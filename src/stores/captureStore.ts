import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '../domain/AppError';
import type { Capture } from '../domain/capture/capture';

/** A raw file that has yet to become a photo. */
export interface QueuedCapture extends Pick<Capture, 'id' | 'takenAt'> {
  /** Why the last attempt failed. Null while the capture waits or is being processed. */
  error: AppError | null;
}

/** Kept in memory, because a full disk could not record a failure. Each launch rebuilds it. */
export interface CaptureStore extends StoreApi<{ captures: QueuedCapture[] }> {
  /** Held while a capture is processed, so that one image is in memory at a time. */
  mutex: Mutex;
  putCapture: (capture: QueuedCapture) => void;
  removeCapture: (captureId: string) => void;
}

export function createCaptureStore(): CaptureStore {
  const store = createStore<{ captures: QueuedCapture[] }>(() => ({ captures: [] }));

  function listOtherCaptures(captureId: string): QueuedCapture[] {
    return store.getState().captures.filter(({ id }) => id !== captureId);
  }

  return {
    ...store,
    mutex: new Mutex(),
    putCapture: (capture) =>
      store.setState({ captures: [...listOtherCaptures(capture.id), capture] }),
    removeCapture: (captureId) => store.setState({ captures: listOtherCaptures(captureId) }),
  };
}
