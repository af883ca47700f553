import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  neutral: { foreground: 'text', background: 'inset' },
  danger: { foreground: 'onDanger', background: 'danger' },
  link: { foreground: 'primary', background: null },
  dangerLink: { foreground: 'danger', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** Buttons stand in fixed footers, where a larger label would leave no room for the content. */
const MAX_LABEL_SCALE = 1.5;

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  'aria-label': accessibilityLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background === null ? styles.link : { backgroundColor: colors[background] },
        (variant === 'soft' || variant === 'neutral') && styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact || background === null ? 'bodyStrong' : 'rowStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={background === null ? COMPACT_FONT_SCALE : MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16, borderRadius: RADII.field },
  // These two backgrounds are close to the page's colour.
  soft: { borderWidth: 1, borderColor: colors.primaryBorder },
  neutral: { borderWidth: 1, borderColor: colors.border },
  link: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 4 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0 },
}));
