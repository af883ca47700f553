import type { Photo } from '../../domain/photos/photo';

export interface LocalPhoto extends Photo {
  localPath: string;
}

export interface SkippedPhoto {
  photo: Photo;
  reason: 'notDownloaded' | 'unreadable';
}

export interface ExportProgress {
  stage: 'downloading' | 'preparing' | 'writing';
  /** In photos, within the stage. */
  completedCount: number;
  totalCount: number;
}

export interface ExportControls {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** What the steps of one export share. */
export interface ExportRun extends ExportControls {
  /** Deleted when the export ends. */
  workingDirectory: string;
  outputPath: string;
  /** A step appends the photos that it leaves out. */
  skippedPhotos: SkippedPhoto[];
}

/** Visits `items` one at a time, and stops between two of them when the export is cancelled. */
export async function runStage<Item>(
  { signal, onProgress }: ExportControls,
  stage: ExportProgress['stage'],
  items: Item[],
  visitItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    signal.throwIfAborted();
    onProgress({ stage, completedCount: index, totalCount: items.length });
    await visitItem(item);
  }
}
