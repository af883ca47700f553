import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type GuidePhoto, selectGuidePhoto } from '../../domain/photos/pairs';
import type { PhotoTag } from '../../domain/photos/photo';
import { queryKeys } from '../../hooks/queryKeys';
import { useServiceContext } from '../../hooks/useServiceContext';
import { listGuidePhotos } from '../../services/library/pairPhotos';

export interface BeforeGuide {
  /** True while the guide is switched on and the tag is After. */
  isActive: boolean;
  /** The folder's unpaired Before photos. Undefined until they have been read. */
  candidates: GuidePhoto[] | undefined;
  /** The photo that the next shot is paired with. */
  photo: GuidePhoto | null;
  choosePhoto: (photo: GuidePhoto) => void;
  toggleGuide: () => void;
}

export function useBeforeGuide(
  folderId: string | null,
  tag: PhotoTag,
  setTag: (tag: PhotoTag) => void,
): BeforeGuide {
  const context = useServiceContext();
  const [isEnabled, setIsEnabled] = useState(false);
  const [chosenPhoto, setChosenPhoto] = useState<GuidePhoto | null>(null);
  const isActive = isEnabled && tag === 'after';
  const { data: candidates } = useQuery({
    queryKey: queryKeys.guidePhotos(folderId),
    queryFn: () => (folderId === null ? [] : listGuidePhotos(context, folderId)),
    enabled: isActive,
    gcTime: 0,
  });

  return {
    isActive,
    candidates,
    photo: isActive ? selectGuidePhoto(candidates ?? [], chosenPhoto) : null,
    choosePhoto: setChosenPhoto,
    toggleGuide() {
      setIsEnabled(!isActive);
      setTag('after');
    },
  };
}
