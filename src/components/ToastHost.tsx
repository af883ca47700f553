import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServiceContext } from '../hooks/useServiceContext';
import { createStyles } from '../theme/createStyles';
import { GUTTER, RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

/** Shows toasts at the top, where no keyboard or sheet covers them. Touches pass through. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toastStore } = useServiceContext();
  const toast = useStore(toastStore, ({ toasts }) => toasts[0]);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast === undefined) {
      return;
    }
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : ERROR_DURATION_MS;
    const timer = setTimeout(() => toastStore.dismissToast(toast.id), durationMs);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (toast === undefined) {
    return null;
  }
  return (
    <View style={[styles.host, { top: top + 6 }]}>
      <Animated.View
        key={toast.id}
        accessible
        role="alert"
        entering={FadeInUp}
        style={styles.toast}
      >
        <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color={toast.tone} />
        <Text variant="bodyMedium" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
