import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactElement;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      {illustration}
      <View style={styles.group}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={[styles.group, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 22, padding: 24 },
  group: { width: '100%', maxWidth: 320, gap: 8 },
  actions: { alignItems: 'center' },
});
