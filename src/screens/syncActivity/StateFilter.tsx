import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SyncActivityFilter } from '../../database/syncActivityQueries';
import type { SyncJobState } from '../../domain/sync/syncJob';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE, NARROW_FONT_SCALE } from '../../theme/typography';

const STATES: SyncJobState[] = ['queued', 'running', 'done', 'failed'];

interface StateFilterProps {
  counts: Record<SyncJobState, number>;
  filter: SyncActivityFilter;
  onChange: (filter: SyncActivityFilter) => void;
}

/** The count of each state. Pressing one filters the list, and pressing it again shows all. */
export function StateFilter({ counts, filter, onChange }: StateFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const hasLargeText = useHasLargeText();
  const isWindowNarrow = useIsWindowNarrow();

  return (
    <View style={styles.tiles}>
      {STATES.map((state) => {
        const isSelected = state === filter;
        const hasFailures = state === 'failed' && counts.failed > 0;
        return (
          <Touchable
            key={state}
            role="checkbox"
            aria-checked={isSelected}
            style={[
              styles.tile,
              !isWindowNarrow && styles.equalWidth,
              hasLargeText && styles.halfWidth,
              hasFailures && styles.failed,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(isSelected ? 'all' : state)}
          >
            <Text
              variant="heading"
              color={hasFailures ? 'danger' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatCount(counts[state])}
            </Text>
            <Text
              variant="caption"
              color={hasFailures ? 'danger' : 'textMuted'}
              maxFontSizeMultiplier={hasLargeText ? COMPACT_FONT_SCALE : NARROW_FONT_SCALE}
            >
              {t(`syncActivity.states.${state}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: 1,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  equalWidth: { flexBasis: 0 },
  halfWidth: { flexBasis: '40%' },
  failed: { borderColor: colors.dangerSoft, backgroundColor: colors.dangerSoft },
  selected: { borderColor: colors.primary },
}));
