import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A link button at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, children ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  withoutAction: { marginTop: 4, marginBottom: -4 },
  withAction: { marginTop: -8, marginBottom: -12 },
  title: { flex: 1 },
});
