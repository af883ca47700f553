import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { GAP, GUTTER, RADII } from '../theme/metrics';
import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        !(isFirst && isLast) && styles.clipped,
        isFirst && styles.firstFrame,
        isLast && styles.lastFrame,
      ]}
    >
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  // Keeps the shadow off the adjacent segments, which a recycling list paints in any order.
  clipped: { overflow: 'hidden' },
  firstFrame: { marginTop: -GUTTER, paddingTop: GUTTER },
  lastFrame: { paddingBottom: GAP },
  segment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
