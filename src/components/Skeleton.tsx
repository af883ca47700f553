import { range } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { GAP, RADII } from '../theme/metrics';

interface SkeletonProps {
  rowCount: number;
  rowHeight: number;
  columnCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Pulsing blocks in the shape of the content that is loading. */
export function Skeleton({
  rowCount,
  rowHeight,
  columnCount = 1,
  style,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, style, pulseStyle]}
    >
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rows: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  block: { flex: 1, borderRadius: RADII.card, backgroundColor: colors.border },
}));
