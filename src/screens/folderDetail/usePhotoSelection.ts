import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { PhotoList } from '../../database/photoListQueries';
import { toggleId } from '../../domain/records';
import { useBackHandler } from '../../hooks/useBackHandler';
import { usePhotoIds } from '../../hooks/usePhotos';
import { usePlatform } from '../../hooks/useServiceContext';

export interface PhotoSelection {
  isActive: boolean;
  /** False after a long press, so that the pressed photo stays under the finger. */
  isOverviewHidden: boolean;
  /** Only photos that the list shows, so that no action reaches one that the user cannot see. */
  photoIds: string[];
  isAllSelected: boolean;
  isSelected: (photoId: string) => boolean;
  startSelection: () => void;
  endSelection: () => void;
  /** Starts the selection if there is none. */
  togglePhoto: (photoId: string) => void;
  toggleAll: () => void;
}

export function usePhotoSelection(list: PhotoList): PhotoSelection {
  const { haptics } = usePlatform();
  const isFocused = useIsFocused();
  const { data: listedIds } = usePhotoIds(list);
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string> | null>(null);
  const [isOverviewHidden, setIsOverviewHidden] = useState(false);

  const photoIds = useMemo(
    () => listedIds?.filter((id) => markedIds?.has(id)) ?? [],
    [listedIds, markedIds],
  );
  const isAllSelected = photoIds.length > 0 && photoIds.length === listedIds?.length;

  const togglePhoto = useCallback(
    (photoId: string) => {
      haptics.playEffect('selection');
      setMarkedIds((ids) => toggleId(ids ?? new Set(), photoId));
    },
    [haptics],
  );

  function startSelection(): void {
    setMarkedIds(new Set());
    setIsOverviewHidden(true);
  }

  function endSelection(): void {
    setMarkedIds(null);
    setIsOverviewHidden(false);
  }

  useBackHandler(markedIds !== null && isFocused, endSelection);

  return {
    isActive: markedIds !== null,
    isOverviewHidden,
    photoIds,
    isAllSelected,
    isSelected: (photoId) => markedIds?.has(photoId) ?? false,
    startSelection,
    endSelection,
    togglePhoto,
    toggleAll: () => setMarkedIds(new Set(isAllSelected ? [] : listedIds)),
  };
}
