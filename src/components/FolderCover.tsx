import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';

import type { FolderSummary } from '../domain/folders/folderSummary';
import { IconTile } from './IconTile';
import { PhotoThumbnail } from './PhotoThumbnail';

interface FolderCoverProps {
  folder: FolderSummary;
  size: number;
}

export function FolderCover({ folder: { cover }, size }: FolderCoverProps): ReactElement {
  return cover === null ? (
    <IconTile icon={FolderIcon} size={size} />
  ) : (
    <PhotoThumbnail photo={cover} size={size} />
  );
}
