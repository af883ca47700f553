import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  soft: 'primary',
  plain: 'textMuted',
  media: 'onMedia',
  mediaActive: 'media',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'style'
> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = ICON_COLORS[variant],
  isDisabled = false,
  style,
  ...accessibilityProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...accessibilityProps}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  soft: { backgroundColor: colors.primarySoft },
  plain: {},
  media: { borderRadius: RADII.pill, backgroundColor: colors.mediaControl },
  mediaActive: { borderRadius: RADII.pill, backgroundColor: colors.onMedia },
  disabled: { opacity: 0.45 },
}));
