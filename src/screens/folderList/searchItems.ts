import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { Photo } from '../../domain/photos/photo';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type SearchItem =
  | { type: 'heading'; key: 'folders' | 'notes' }
  | ({ type: 'folder'; key: string; folder: FolderSummary } & CardPosition)
  | ({ type: 'photo'; key: string; photo: Photo } & CardPosition);

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function addHeading(key: 'folders' | 'notes', items: SearchItem[]): SearchItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key }, ...items];
}

export function listSearchItems(folders: FolderSummary[], photos: Photo[]): SearchItem[] {
  const folderItems = folders.map((folder, index): SearchItem => {
    return { type: 'folder', key: folder.id, folder, ...getCardPosition(index, folders.length) };
  });
  const photoItems = photos.map((photo, index): SearchItem => {
    return { type: 'photo', key: photo.id, photo, ...getCardPosition(index, photos.length) };
  });
  return [...addHeading('folders', folderItems), ...addHeading('notes', photoItems)];
}
