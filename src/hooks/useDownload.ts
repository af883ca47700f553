import { useEffect, useState } from 'react';

import type { Photo } from '../domain/photos/photo';
import { logUnexpectedError } from '../services/reportError';
import { downloadOriginal } from '../services/sync/downloads/downloadOriginal';
import { useServiceContext } from './useServiceContext';

type DownloadState = { status: 'idle' | 'running' } | { status: 'failed'; error: unknown };

/**
 * Downloads a photo that is cloud-only when the component mounts, until it unmounts. A photo that
 * becomes cloud-only later was just deleted from the device, so it waits for `startDownload`.
 */
export function useDownload({
  id,
  syncState,
}: Photo): DownloadState & { startDownload: () => void } {
  const context = useServiceContext();
  const [state, setState] = useState<DownloadState>({
    status: syncState === 'cloudOnly' ? 'running' : 'idle',
  });
  // Send or Compare has since downloaded the photo.
  if (state.status === 'failed' && syncState !== 'cloudOnly') {
    setState({ status: 'idle' });
  }

  useEffect(() => {
    if (state.status !== 'running') {
      return undefined;
    }
    const controller = new AbortController();
    downloadOriginal(context, id, controller.signal).then(
      () => setState({ status: 'idle' }),
      (error: unknown) => {
        if (!controller.signal.aborted) {
          logUnexpectedError(context, error);
          setState({ status: 'failed', error });
        }
      },
    );
    return () => controller.abort();
  }, [context, id, state.status]);

  useEffect(() => {
    if (state.status !== 'failed') {
      return undefined;
    }
    return context.connectionStore.subscribe(({ connectionType }, previous) => {
      if (connectionType !== 'offline' && connectionType !== previous.connectionType) {
        setState({ status: 'running' });
      }
    });
  }, [context, state.status]);

  return { ...state, startDownload: () => setState({ status: 'running' }) };
}
