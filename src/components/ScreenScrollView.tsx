import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';
import { useBottomInsets } from './useBottomInsets';

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
}

export function ScreenScrollView({
  children,
  footer,
  hasTabBar = false,
}: ScreenScrollViewProps): ReactElement {
  const { edgeInset, floatingBarInset } = useBottomInsets();
  const bottomPadding = { paddingBottom: hasTabBar ? floatingBarInset : edgeInset };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, padding: GUTTER, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
});
