import { noop } from 'es-toolkit';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useBackHandler } from '../../hooks/useBackHandler';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { useAnnouncement } from '../useAnnouncement';
import { type SheetEntry, useSheetStore } from './sheetStore';

const KEYBOARD_HIDE_DURATION_MS = 250;

interface SheetFrameProps {
  entry: SheetEntry;
  isOnTop: boolean;
}

export function SheetFrame({ entry, isOnTop }: SheetFrameProps): ReactElement {
  const { id, title, content, theme, isClosing, onClose } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useSheetStore();
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet reports Android's back button, but would then pass it on to the navigator.
  useBackHandler(true, noop);
  // Neither system announces a dialog that is not a native modal.
  useAnnouncement(title);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.hide();
      return;
    }
    // ActionSheet avoids only a keyboard that appears after it has mounted.
    const delayMs = Keyboard.isVisible() ? KEYBOARD_HIDE_DURATION_MS : 0;
    Keyboard.dismiss();
    const timer = setTimeout(() => sheetRef.current?.show(), delayMs);
    return () => clearTimeout(timer);
  }, [isClosing]);

  // Returns false, because the sheet's owner decides whether it closes. ActionSheet's gesture
  // keeps the first render's callback, so the current `onClose` is read from the store.
  function handleCloseRequest(): boolean {
    store.requestClose(id);
    return false;
  }

  return (
    <View
      aria-hidden={!isOnTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled
        disableElevation
        drawUnderStatusBar={false}
        overlayColor={theme.colors.backdrop}
        defaultOverlayOpacity={0.5}
        backdropProps={{
          role: 'button',
          'aria-label': t('common.dismiss'),
          // VoiceOver would otherwise tap the backdrop's centre, which a tall sheet covers.
          onAccessibilityTap: onClose,
        }}
        containerStyle={styles.sheet}
        indicatorStyle={styles.indicator}
        ExtraOverlayComponent={<DoubleTapGuard />}
        onRequestClose={handleCloseRequest}
        onClose={() => store.removeEntry(id)}
      >
        <View
          role="dialog"
          aria-label={title}
          // A flattened view would not receive the escape gesture from its children.
          collapsable={false}
          style={[styles.dialog, isClosing && styles.closing]}
          onAccessibilityEscape={onClose}
        >
          {content}
        </View>
      </ActionSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  closing: { pointerEvents: 'none' },
  sheet: {
    maxWidth: 560,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.smallCard,
  },
  indicator: { width: 38, height: 5, marginTop: 8, backgroundColor: colors.border },
  dialog: { flexShrink: 1 },
}));
