import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { GAP } from '../theme/metrics';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IconListProps {
  items: { icon: LucideIcon; tone?: Tone; text: string }[];
}

/** A bulleted list with an icon for each bullet. */
export function IconList({ items }: IconListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, tone, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <IconTile icon={icon} tone={tone} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  item: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1 },
});
