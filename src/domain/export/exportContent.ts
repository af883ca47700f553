import type { Folder } from '../folders/folder';
import { buildFolderTree, type FolderTree, getDescendants, getFolder } from '../folders/folderTree';
import type { Photo } from '../photos/photo';

/** A whole folder or, with `photoIds`, a selection of its photos. */
export interface ExportSource {
  folderId: string;
  photoIds?: string[];
}

/** The fields from which an export is selected, planned and described. */
export type ExportPhoto = Pick<
  Photo,
  | 'id'
  | 'folderId'
  | 'tag'
  | 'pairedPhotoId'
  | 'bytes'
  | 'localPath'
  | 'thumbnailPath'
  | 'watermarked'
  | 'lat'
>;

export interface ExportContent<Item extends ExportPhoto = Photo> {
  root: Folder;
  /** Holds `root`, as its only root folder, and the included subfolders in name order. */
  tree: FolderTree;
  /** Oldest first. */
  photos: Item[];
}

// "Flat 2" sorts before "Flat 10".
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** The exported folder's ancestors are left out, so that their names reach no recipient. */
export function selectExportContent<Item extends ExportPhoto>(
  library: { tree: FolderTree; photos: Item[] },
  { folderId, photoIds }: ExportSource,
  includesSubfolders: boolean,
): ExportContent<Item> {
  const selectedIds = photoIds === undefined ? null : new Set(photoIds);
  const root = { ...getFolder(library.tree, folderId), parentId: null };
  const subfolders =
    includesSubfolders && selectedIds === null ? getDescendants(library.tree, folderId) : [];
  subfolders.sort((a, b) => NAME_COLLATOR.compare(a.name, b.name));
  const tree = buildFolderTree([root, ...subfolders]);
  const photos = library.photos.filter(
    (photo) => tree.foldersById.has(photo.folderId) && (selectedIds?.has(photo.id) ?? true),
  );
  return { root, tree, photos };
}
