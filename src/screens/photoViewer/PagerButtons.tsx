import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useBottomInsets } from '../../components/useBottomInsets';
import { createStyles } from '../../theme/createStyles';
import { GAP, GUTTER } from '../../theme/metrics';
import type { ViewerMode } from './useZoom';

interface PagerButtonsProps {
  mode: ViewerMode;
  topInset: number;
  bottomInset: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onTurnPage: (step: number) => void;
  onToggleZoom: () => void;
  onShowDetails: () => void;
}

/** A button for each of the pager's gestures, for gloves, switch control and screen readers. */
export function PagerButtons({
  mode,
  topInset,
  bottomInset,
  hasPrevious,
  hasNext,
  onTurnPage,
  onToggleZoom,
  onShowDetails,
}: PagerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { edgeInset } = useBottomInsets();
  const isZoomed = mode === 'zoomed';
  const position =
    mode === 'details'
      ? { top: topInset, bottom: bottomInset, left: 4, right: 4 }
      : { bottom: edgeInset, left: GUTTER, right: GUTTER };

  return (
    <View style={[styles.row, position]}>
      {hasPrevious && !isZoomed && (
        <IconButton
          variant="media"
          icon={ChevronLeft}
          label={t('viewer.previous')}
          style={[styles.button, styles.previous]}
          onPress={() => onTurnPage(-1)}
        />
      )}
      {mode !== 'details' && (
        <>
          <IconButton
            variant="media"
            icon={Info}
            label={t('viewer.showDetails')}
            style={styles.button}
            onPress={onShowDetails}
          />
          <IconButton
            variant="media"
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
            style={styles.button}
            onPress={onToggleZoom}
          />
        </>
      )}
      {hasNext && !isZoomed && (
        <IconButton
          variant="media"
          icon={ChevronRight}
          label={t('viewer.next')}
          style={[styles.button, styles.next]}
          onPress={() => onTurnPage(1)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: colors.mediaOverlay },
  previous: { position: 'absolute', left: 0 },
  next: { position: 'absolute', right: 0 },
}));
