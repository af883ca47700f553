import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { GAP, GUTTER } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useSheetStore } from './sheetStore';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Stays visible while the children scroll, except with large text, where it would hide them. */
  footer?: ReactNode;
  /** False when the children include their own list. */
  isScrollable?: boolean;
  /** For a sheet without a Cancel button. At full height it leaves no backdrop to tap. */
  hasCloseButton?: boolean;
  children?: ReactNode;
  /** Called on a swipe down, a tap outside and Android's back button. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. SheetHost renders the children one commit
 * later, so a text field's state belongs in a component inside the sheet. A native TextInput
 * whose `value` lags reverts each keystroke, which moves the cursor and ends a composition.
 */
export function Sheet(props: SheetProps): null {
  const { title, onClose } = props;
  const id = useId();
  const theme = useTheme();
  const store = useSheetStore();

  useLayoutEffect(() => {
    const content = <SheetContent {...props} />;
    store.upsertEntry({ id, title, content, theme, onClose, isClosing: false });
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
  hasCloseButton = false,
  children,
  onClose,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isFooterInline = useHasLargeText() && isScrollable;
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
        {hasCloseButton && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.close')}
            style={styles.closeButton}
            onPress={onClose}
          />
        )}
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
          {isFooterInline && footer}
        </ScrollView>
      ) : (
        children
      )}
      {footer && !isFooterInline ? (
        <View style={[styles.body, styles.footer]}>{footer}</View>
      ) : null}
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
  closeButton: { marginHorizontal: -8, marginVertical: -9 },
  footer: { paddingTop: 6 },
  body: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 14 },
});
