import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServiceContext } from '../../hooks/useServiceContext';
import {
  createExport,
  type ExportRequest,
  type ExportResult,
} from '../../services/export/createExport';
import type { ExportProgress } from '../../services/export/ExportRun';
import { shareExport } from '../../services/export/shareExport';

interface ExportState {
  isRunning: boolean;
  /** Null until the first stage starts. */
  progress: ExportProgress | null;
  result: ExportResult | null;
  error: Error | null;
  startExport: (request: ExportRequest) => void;
  shareResult: (result: ExportResult) => void;
  /** Cancels a running export, or clears the result or error of the last one. */
  resetExport: () => void;
}

/** Opens the share sheet when the file is ready. Unmounting cancels the export. */
export function useExport(): ExportState {
  const context = useServiceContext();
  const isSharing = useRef(false);
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  /** Resolves to null when the export is cancelled. */
  async function runExport({
    signal,
    ...request
  }: ExportRequest & { signal: AbortSignal }): Promise<ExportResult | null> {
    try {
      return await createExport(context, request, { signal, onProgress: setProgress });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setProgress(null);
    }
  }

  // The native archiver has one global cancel, so an export waits for a cancelled one to end.
  const creation = useMutation({
    mutationFn: runExport,
    scope: { id: 'export' },
    meta: { isErrorInline: true },
  });
  const sharing = useMutation({
    mutationFn: (result: ExportResult) => shareExport(context, result),
    onSettled: () => {
      isSharing.current = false;
    },
  });

  /** A share is pending until its sheet closes, so a double tap opens one sheet. */
  function shareResult(result: ExportResult): void {
    if (!isSharing.current) {
      isSharing.current = true;
      sharing.mutate(result);
    }
  }

  function presentResult(result: ExportResult | null): void {
    if (result !== null) {
      context.platform.haptics.playEffect('success');
      shareResult(result);
    }
  }

  return {
    isRunning: creation.isPending,
    progress,
    result: creation.data ?? null,
    error: creation.error,
    startExport(request) {
      abortController.current?.abort();
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      creation.mutate({ ...request, signal }, { onSuccess: presentResult });
    },
    shareResult,
    resetExport() {
      abortController.current?.abort();
      creation.reset();
    },
  };
}
