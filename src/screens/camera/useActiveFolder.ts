import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { FolderTree } from '../../domain/folders/folderTree';
import {
  type ActiveFolder,
  advanceGeofencePosition,
  type FolderChoice,
  isFolderChoiceExpired,
  selectActiveFolder,
} from '../../domain/location/autoFolder';
import type { Position } from '../../domain/location/position';
import { queryKeys } from '../../hooks/queryKeys';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import type { PositionState } from '../../hooks/usePosition';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { clearFolderChoice, saveFolderChoice } from '../../services/capture/folderChoice';

export interface FolderSources {
  tree: FolderTree;
  storedChoice: FolderChoice | null;
  /** The folder that the camera was opened from. */
  initialFolderId: string | null;
}

interface ActiveFolderState {
  activeFolder: ActiveFolder;
  chooseFolder: (folderId: string) => void;
}

function useGeofencePosition({ access, position }: PositionState): Position | null {
  const isEnabled = useSettings().autoFolderEnabled && access === 'granted';
  const isInForeground = useIsInForeground();
  const [previous, setPrevious] = useState({ position: null as Position | null, isInForeground });

  // The position outlasts a lost signal indoors, but the phone may travel while in the background.
  const hasResumed = isInForeground && !previous.isInForeground;
  const geofencePosition = isEnabled
    ? advanceGeofencePosition(hasResumed ? null : previous.position, position)
    : null;
  if (geofencePosition !== previous.position || isInForeground !== previous.isInForeground) {
    setPrevious({ position: geofencePosition, isInForeground });
  }
  return geofencePosition;
}

export function useActiveFolder(
  { tree, storedChoice, initialFolderId }: FolderSources,
  positionState: PositionState,
): ActiveFolderState {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const position = useGeofencePosition(positionState);
  // Overrides everything else until the camera closes.
  const [visitFolderId, setVisitFolderId] = useState(initialFolderId);

  const { mutate: clearStoredChoice } = useMutation({
    mutationFn: () => clearFolderChoice(context),
  });
  const { mutate: storeChoice } = useMutation({
    mutationFn: (choice: { folderId: string; position: Position }) =>
      saveFolderChoice(context, choice.folderId, choice.position),
    onSuccess: () => queryClient.refetchQueries({ queryKey: queryKeys.folderChoice }),
  });

  const isExpired = storedChoice !== null && isFolderChoiceExpired(storedChoice, position);
  useEffect(() => {
    if (isExpired) {
      clearStoredChoice();
    }
  }, [isExpired, clearStoredChoice]);

  const storedFolderId = storedChoice === null || isExpired ? null : storedChoice.folderId;
  const activeFolder = useMemo(
    () => selectActiveFolder(tree, position, visitFolderId ?? storedFolderId),
    [tree, position, visitFolderId, storedFolderId],
  );

  function chooseFolder(folderId: string): void {
    // The choice applies at once. With a position, the stored choice takes over when it is saved.
    setVisitFolderId(folderId);
    if (position === null) {
      clearStoredChoice();
    } else {
      storeChoice({ folderId, position }, { onSuccess: () => setVisitFolderId(null) });
    }
  }

  return { activeFolder, chooseFolder };
}
