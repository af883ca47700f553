import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { GAP, RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        {title === undefined ? (
          <Text color={foreground}>{message}</Text>
        ) : (
          <>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{message}</Text>
          </>
        )}
      </View>
      {action && <Button variant="link" style={styles.action} {...action} />}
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
});
