import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePlatform } from '../hooks/useServiceContext';
import { useIsWindowNarrow } from '../hooks/useWindowSize';
import { type ColorPair, type Tone, TONE_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII, TRANSITION } from '../theme/metrics';
import { COMPACT_FONT_SCALE, NARROW_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_INSET = 3;

const VARIANTS = {
  inset: {
    radius: RADII.field,
    idleColors: { foreground: 'textMuted', background: 'inset' },
    selectedColors: { foreground: 'text', background: 'surface' },
  },
  media: {
    radius: RADII.pill,
    idleColors: { foreground: 'onMedia', background: 'mediaControl' },
    selectedColors: { foreground: 'media', background: 'onMedia' },
  },
} as const satisfies Record<
  string,
  { radius: number; idleColors: ColorPair; selectedColors: ColorPair }
>;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** Colours the segment while it is selected. */
  tone?: Tone;
}

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  segments,
  value,
  onChange,
  variant = 'inset',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const isWindowNarrow = useIsWindowNarrow();
  const [widths, setWidths] = useState<Record<number, number>>({});

  const { radius, idleColors } = VARIANTS[variant];
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const selectedTone = segments[selectedIndex]?.tone;
  const selectedColors = selectedTone
    ? TONE_COLORS[selectedTone]
    : VARIANTS[variant].selectedColors;
  const selectedWidth = widths[selectedIndex];
  const selectedX = segments
    .slice(0, selectedIndex)
    .reduce((x, _, index) => x + (widths[index] ?? 0), 0);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { borderRadius: radius, backgroundColor: colors[idleColors.background] },
        style,
      ]}
    >
      {selectedWidth !== undefined && (
        <Indicator
          x={selectedX}
          width={selectedWidth}
          style={{
            borderRadius: radius - INDICATOR_INSET,
            backgroundColor: colors[selectedColors.background],
          }}
        />
      )}
      {segments.map((segment, index) => {
        const { foreground } = index === selectedIndex ? selectedColors : idleColors;
        return (
          <Touchable
            key={String(segment.value)}
            role="radio"
            aria-checked={index === selectedIndex}
            style={styles.segment}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((current) => ({ ...current, [index]: layout.width }))
            }
            onPress={() => {
              haptics.playEffect('selection');
              onChange(segment.value);
            }}
          >
            {segment.icon && <Icon icon={segment.icon} size={16} color={foreground} />}
            <Text
              variant={isWindowNarrow ? 'captionStrong' : 'control'}
              color={foreground}
              align="center"
              maxFontSizeMultiplier={isWindowNarrow ? NARROW_FONT_SCALE : COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface IndicatorProps extends Pick<LayoutRectangle, 'x' | 'width'> {
  style: ViewStyle;
}

function Indicator({ x, width, style }: IndicatorProps): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(
    () => ({
      width: withTiming(width, TRANSITION),
      transform: [{ translateX: withTiming(x, TRANSITION) }],
    }),
    [x, width],
  );
  return <Animated.View style={[styles.indicator, style, slideStyle]} />;
}

const useStyles = createStyles(({ shadows }) => ({
  track: { flexDirection: 'row', paddingHorizontal: INDICATOR_INSET },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    left: INDICATOR_INSET,
    boxShadow: shadows.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
}));
