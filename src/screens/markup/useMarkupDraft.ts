import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { MarkupShape } from '../../domain/photos/markup';

interface MarkupDraft {
  shapes: MarkupShape[];
  hasChanges: boolean;
  canUndo: boolean;
  setShapes: (shapes: MarkupShape[]) => void;
  undoChange: () => void;
}

/** Follows `savedShapes` until the first edit. Undo continues into them, one shape at a time. */
export function useMarkupDraft(savedShapes: MarkupShape[]): MarkupDraft {
  const [editedHistory, setEditedHistory] = useState<MarkupShape[][] | null>(null);
  const history = editedHistory ?? savedShapes.map((_, index) => savedShapes.slice(0, index + 1));
  const shapes = history.at(-1) ?? [];

  return {
    shapes,
    hasChanges: !isEqual(shapes, savedShapes),
    canUndo: history.length > 0,
    setShapes: (newShapes) => setEditedHistory([...history, newShapes]),
    undoChange: () => setEditedHistory(history.slice(0, -1)),
  };
}
