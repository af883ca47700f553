import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../domain/account/initials';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  /** Shown when `name` has no initials. */
  fallbackIcon?: LucideIcon;
}

export function Avatar({ name, tone = 'primary', fallbackIcon = User }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      {initials === '' ? (
        <Icon icon={fallbackIcon} size={18} color={foreground} />
      ) : (
        <Text variant="control" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
