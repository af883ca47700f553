import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { GAP, GUTTER, RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  action?: BannerAction;
  destructiveAction?: BannerAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  destructiveAction,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  const hasActionRow = hasLargeText || destructiveAction !== undefined;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {!hasLargeText && <Icon icon={icon} color={foreground} />}
      <View style={styles.texts}>
        {title === undefined ? (
          <Text color={foreground}>{message}</Text>
        ) : (
          <>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{message}</Text>
          </>
        )}
        {action && hasActionRow && (
          <View style={styles.actionRow}>
            <Button variant="link" {...action} />
            {destructiveAction && <Button variant="dangerLink" {...destructiveAction} />}
          </View>
        )}
      </View>
      {action && !hasActionRow && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  texts: { flex: 1, paddingVertical: 12 },
  action: { maxWidth: '35%' },
  // The negative margins align the labels, not their larger targets, with the text.
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GUTTER,
    marginLeft: -4,
    marginBottom: -10,
  },
});
