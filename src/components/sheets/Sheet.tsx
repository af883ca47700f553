import { type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { GAP, GUTTER } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { useSheetStore } from './sheetStore';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
  /** False when the children include their own list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

interface SheetProps extends SheetContentProps {
  /** Called on a swipe down, a tap outside and Android's back button. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. SheetHost renders the children one commit
 * later, so a text field's state belongs in a component inside the sheet.
 */
export function Sheet({ onClose, ...contentProps }: SheetProps): null {
  const id = useId();
  const theme = useTheme();
  const store = useSheetStore();

  useLayoutEffect(() => {
    const content = <SheetContent {...contentProps} />;
    store.upsertEntry({ id, title: contentProps.title, content, theme, onClose, isClosing: false });
  });
  useLayoutEffect(() => () => store.markClosing(id), [store, id]);

  return null;
}

function SheetContent({
  title,
  subtitle,
  accessory,
  footer,
  isScrollable = true,
  children,
}: SheetContentProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER + 4,
    paddingVertical: GAP,
  },
  titles: { flex: 1 },
  footer: { paddingTop: 6 },
  body: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 14 },
});
