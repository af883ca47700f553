import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

interface SimulatedSafeAreaProps {
  children: ReactNode;
}

/** Stands in for `SafeAreaProvider` on a phone with a notch and a home bar. */
export function SimulatedSafeArea({ children }: SimulatedSafeAreaProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
