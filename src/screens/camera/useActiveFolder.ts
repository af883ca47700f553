import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { FolderTree } from '../../domain/folders/folderTree';
import {
  type ActiveFolder,
  advanceGeofencePosition,
  estimateSiteDistanceM,
  findVisitArea,
  type FolderChoice,
  hasLeftPosition,
  isVisitChoiceExpired,
  type VisitChoice,
  isFolderChoiceExpired,
  selectActiveFolder,
} from '../../domain/location/autoFolder';
import { isPositionAccurate, type Position } from '../../domain/location/position';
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

function useGeofencePosition(
  isEnabled: boolean,
  reading: Position | null,
): [position: Position | null, clearPosition: () => void] {
  const isInForeground = useIsInForeground();
  const [previous, setPrevious] = useState({ position: null as Position | null, isInForeground });

  // The position outlasts a lost signal indoors, but the phone may travel while in the background.
  const hasResumed = isInForeground && !previous.isInForeground;
  const geofencePosition = isEnabled
    ? advanceGeofencePosition(hasResumed ? null : previous.position, reading)
    : null;
  if (geofencePosition !== previous.position || isInForeground !== previous.isInForeground) {
    setPrevious({ position: geofencePosition, isInForeground });
  }
  return [geofencePosition, () => setPrevious({ position: null, isInForeground })];
}

/** Overrides everything else until the camera closes, or stays open on the way to another job. */
function useVisitChoice(
  tree: FolderTree,
  position: Position | null,
  initialFolderId: string | null,
): [VisitChoice | null, (folderId: string | null) => void] {
  const { clock } = useServiceContext().platform;

  function buildChoice(folderId: string | null): VisitChoice | null {
    return folderId === null ? null : { folderId, chosenAt: clock.getTime(), area: null };
  }

  const [choice, setChoice] = useState(() => buildChoice(initialFolderId));
  const folder = choice && tree.foldersById.get(choice.folderId);
  if (folder) {
    const { folderId, chosenAt, area } = choice;
    if (area === null) {
      const foundArea = findVisitArea(tree, folder, clock.getTime() - chosenAt, position);
      if (foundArea !== null) {
        setChoice({ ...choice, area: foundArea });
      }
    } else if (position !== null && isVisitChoiceExpired(tree, { folderId, area }, position)) {
      setChoice(null);
    }
  }
  return [choice, (folderId) => setChoice(buildChoice(folderId))];
}

export function useActiveFolder(
  { tree, storedChoice, initialFolderId }: FolderSources,
  positionState: PositionState,
): ActiveFolderState {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isEnabled = useSettings().autoFolderEnabled && positionState.access === 'granted';
  const reading = isEnabled ? positionState.position : null;
  const [position, clearPosition] = useGeofencePosition(isEnabled, reading);
  const [visitChoice, setVisitChoice] = useVisitChoice(tree, position, initialFolderId);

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

  const choice = visitChoice ?? (isExpired ? null : storedChoice);
  const chosenFolderId = choice?.folderId ?? null;
  const activeFolder = useMemo(
    () => selectActiveFolder(tree, position, chosenFolderId),
    [tree, position, chosenFolderId],
  );
  const estimatedDistanceM =
    reading !== null && !isPositionAccurate(reading) && activeFolder.folder !== null
      ? estimateSiteDistanceM(tree, activeFolder.folder, choice, reading)
      : null;

  function chooseFolder(folderId: string): void {
    // The choice applies at once. With a position, the stored choice takes over when it is saved.
    setVisitChoice(folderId);
    if (position === null || hasLeftPosition(position, reading)) {
      clearPosition();
      clearStoredChoice();
    } else {
      storeChoice({ folderId, position }, { onSuccess: () => setVisitChoice(null) });
    }
  }

  return {
    activeFolder:
      estimatedDistanceM === null
        ? activeFolder
        : { ...activeFolder, isAuto: false, siteDistanceM: estimatedDistanceM },
    chooseFolder,
  };
}
