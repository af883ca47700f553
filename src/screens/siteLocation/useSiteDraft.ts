import { useState } from 'react';

import { type Folder, getSite } from '../../domain/folders/folder';
import { type CoordinatesError, parseCoordinates } from '../../domain/location/parseCoordinates';
import {
  type Coordinates,
  formatCoordinates,
  isPositionAccurate,
  type Position,
  type Site,
} from '../../domain/location/position';

export interface SiteDraft {
  text: string;
  radiusM: number;
  /** Null while `text` holds no valid coordinates. */
  site: Site | null;
  /** Text that may only be unfinished has no error until `revealError` is called. */
  error: CoordinatesError | null;
  hasChanges: boolean;
  /** True from `startLocating` until an accurate position arrives or the user types. */
  isLocating: boolean;
  setText: (text: string) => void;
  setCoordinates: (coordinates: Coordinates) => void;
  setRadiusM: (radiusM: number) => void;
  startLocating: () => void;
  revealError: () => void;
}

export function useSiteDraft(folder: Folder, position: Position | null): SiteDraft {
  const savedSite = getSite(folder);
  const savedText = savedSite === null ? '' : formatCoordinates(savedSite);
  const [field, setField] = useState({
    text: savedText,
    isErrorRevealed: false,
    isLocating: false,
  });
  const [radiusM, setRadiusM] = useState(folder.siteRadiusM);

  function setText(text: string): void {
    setField({ text, isErrorRevealed: false, isLocating: false });
  }

  if (field.isLocating && position !== null && isPositionAccurate(position)) {
    setText(formatCoordinates(position));
  }

  const { coordinates, error } = parseCoordinates(field.text);
  return {
    text: field.text,
    radiusM,
    site: coordinates && { ...coordinates, radiusM },
    error: error === 'unreadable' && !field.isErrorRevealed ? null : error,
    hasChanges: field.text !== savedText || radiusM !== folder.siteRadiusM,
    isLocating: field.isLocating,
    setText,
    setCoordinates: (newCoordinates) => setText(formatCoordinates(newCoordinates)),
    setRadiusM,
    startLocating: () => setField((current) => ({ ...current, isLocating: true })),
    revealError: () => setField((current) => ({ ...current, isErrorRevealed: true })),
  };
}
