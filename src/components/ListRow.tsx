import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import type { Tone } from '../theme/colors';
import { GAP } from '../theme/metrics';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'style'
> {
  title: string;
  subtitle?: string;
  /** Shown in an IconTile of the given `tone`, unless large text needs the width. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** `subtitle` should then say why. */
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  onPress,
  isDisabled = false,
  trailing = onPress && !isDisabled && <Icon icon={ChevronRight} size={18} color="textMuted" />,
  children,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const titleLineCount = Math.ceil(2 * useWindowDimensions().fontScale);
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="row"
          color={isDisabled ? 'textMuted' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {value !== undefined && hasLargeText && <Text color="textMuted">{value}</Text>}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
