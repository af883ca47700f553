import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size > 48 ? RADII.button : RADII.photo };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
