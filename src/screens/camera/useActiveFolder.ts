import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { FolderTree } from '../../domain/folders/folderTree';
import {
  type ActiveFolder,
  advanceGeofencePosition,
  buildFolderChoice,
  estimateSiteDistanceM,
  type FolderChoice,
  isVisitChoiceExpired,
  type VisitChoice,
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

function useGeofencePosition(isEnabled: boolean, reading: Position | null): Position | null {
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
  return geofencePosition;
}

/** Overrides everything else until the camera closes, or stays open on the way to another job. */
function useVisitChoice(
  tree: FolderTree,
  position: Position | null,
  initialFolderId: string | null,
): [VisitChoice | null, (choice: VisitChoice | null) => void] {
  const [choice, setChoice] = useState<VisitChoice | null>(
    initialFolderId === null ? null : { folderId: initialFolderId, area: null },
  );
  const folder = choice && tree.foldersById.get(choice.folderId);
  if (folder && position !== null) {
    if (choice.area === null) {
      setChoice(buildFolderChoice(tree, folder, position));
    } else if (isVisitChoiceExpired(tree, { folderId: folder.id, area: choice.area }, position)) {
      setChoice(null);
    }
  }
  return [choice, setChoice];
}

export function useActiveFolder(
  { tree, storedChoice, initialFolderId }: FolderSources,
  { access, position: reading }: PositionState,
): ActiveFolderState {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isEnabled = useSettings().autoFolderEnabled && access === 'granted';
  const position = useGeofencePosition(isEnabled, reading);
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
  const siteDistanceM =
    isEnabled && position === null && reading !== null && activeFolder.folder !== null
      ? estimateSiteDistanceM(tree, activeFolder.folder, choice, reading)
      : activeFolder.siteDistanceM;

  function chooseFolder(folderId: string): void {
    // The choice applies at once. With a position, the stored choice takes over when it is saved.
    setVisitChoice({ folderId, area: null });
    if (position === null) {
      clearStoredChoice();
    } else {
      storeChoice({ folderId, position }, { onSuccess: () => setVisitChoice(null) });
    }
  }

  return { activeFolder: { ...activeFolder, siteDistanceM }, chooseFolder };
}
