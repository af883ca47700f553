import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWindowNarrow } from '../hooks/useWindowSize';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { FLOATING_BAR_HEIGHT, RADII } from '../theme/metrics';
import { COMPACT_FONT_SCALE, NARROW_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionBarProps {
  variant?: 'plain' | 'card' | 'floating';
  role?: 'toolbar' | 'tablist';
  children: ReactNode;
}

/** A row of ActionButtons. */
export function ActionBar({
  variant = 'plain',
  role = 'toolbar',
  children,
}: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} style={[styles.bar, styles[variant]]}>
      {children}
    </View>
  );
}

interface ActionButtonProps extends Pick<TouchableProps, 'role' | 'aria-selected' | 'style'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  labelColor?: ColorName;
  isDisabled?: boolean;
}

export function ActionButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  labelColor = color,
  isDisabled = false,
  style,
  ...accessibilityProps
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isWindowNarrow && styles.equalWidth,
        isDisabled && styles.disabled,
        style,
      ]}
      {...accessibilityProps}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="badge"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={isWindowNarrow ? NARROW_FONT_SCALE : COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: { flexDirection: 'row', padding: 6 },
  plain: {},
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  floating: {
    flex: 1,
    minHeight: FLOATING_BAR_HEIGHT,
    borderRadius: RADII.bar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.card,
  },
  equalWidth: { flexBasis: 0 },
  disabled: { opacity: 0.4 },
}));
