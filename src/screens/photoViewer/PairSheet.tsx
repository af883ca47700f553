import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { PAIR_SIDES } from '../../domain/photos/pairs';
import type { Photo } from '../../domain/photos/photo';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/routes';
import { pairPhotos } from '../../services/library/pairPhotos';
import { PairCandidates } from './PairCandidates';

interface PairSheetProps {
  photo: Photo;
  onClose: () => void;
}

/** Pairs `photo` with one that the user picks, then opens Compare. */
export function PairSheet({ photo, onClose }: PairSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const [side, setSide] = useState(photo.tag);
  const pairing = useGuardedMutation({
    mutationFn: (otherId: string) =>
      side === 'before'
        ? pairPhotos(context, photo.id, otherId)
        : pairPhotos(context, otherId, photo.id),
    onSuccess: () => {
      onClose();
      navigation.navigate('Compare', { photoId: photo.id });
    },
  });

  if (side === 'none') {
    return (
      <Sheet
        title={t('compare.pair.sideTitle')}
        subtitle={t('compare.pair.sideHint')}
        hasCloseButton
        onClose={onClose}
      >
        {PAIR_SIDES.map((pairSide) => (
          <Button
            key={pairSide}
            variant="neutral"
            label={t(`compare.pair.side.${pairSide}`)}
            onPress={() => setSide(pairSide)}
          />
        ))}
      </Sheet>
    );
  }
  const otherSide = side === 'before' ? 'after' : 'before';
  return (
    <Sheet
      title={t(`compare.pair.title.${otherSide}`)}
      subtitle={t('compare.pair.hint')}
      isScrollable={false}
      hasCloseButton
      onClose={onClose}
    >
      <PairCandidates photo={photo} side={otherSide} onSelect={pairing.mutate} />
    </Sheet>
  );
}
