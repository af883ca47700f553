import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { PhotoList } from '../../database/photoListQueries';
import { toggleId } from '../../domain/records';
import { useBackHandler } from '../../hooks/useBackHandler';
import { usePhotoIds } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import { listPhotoIds } from '../../services/library/readLibrary';

interface DayChange {
  /** `yyyy-MM-dd`. */
  day: string;
  isSelected: boolean;
}

export interface PhotoSelection {
  isActive: boolean;
  /** Only photos that the list shows, so that no action reaches one that the user cannot see. */
  photoIds: string[];
  isAllSelected: boolean;
  isSelected: (photoId: string) => boolean;
  startSelection: () => void;
  endSelection: () => void;
  /** Starts the selection if there is none. */
  togglePhoto: (photoId: string) => void;
  toggleAll: () => void;
  /** Includes the day's photos that the grid has not loaded. */
  setDaySelected: (change: DayChange) => void;
}

export function usePhotoSelection(list: PhotoList): PhotoSelection {
  const context = useServiceContext();
  const { haptics } = context.platform;
  const isFocused = useIsFocused();
  const { data: listedIds } = usePhotoIds(list);
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string> | null>(null);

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

  const { mutate: setDaySelected } = useMutation({
    mutationFn: ({ day }: DayChange) => listPhotoIds(context, list, day),
    onSuccess: (dayIds, { isSelected }) =>
      setMarkedIds(
        (ids) => ids && new Set(isSelected ? [...ids, ...dayIds] : difference([...ids], dayIds)),
      ),
  });

  function endSelection(): void {
    setMarkedIds(null);
  }

  useBackHandler(markedIds !== null && isFocused, endSelection);

  return {
    isActive: markedIds !== null,
    photoIds,
    isAllSelected,
    isSelected: (photoId) => markedIds?.has(photoId) ?? false,
    startSelection: () => setMarkedIds(new Set()),
    endSelection,
    togglePhoto,
    setDaySelected,
    toggleAll: () => setMarkedIds(new Set(isAllSelected ? [] : listedIds)),
  };
}
