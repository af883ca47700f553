import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsWindowShort } from '../../hooks/useWindowSize';
import type { Unsubscribe } from '../../platform/Unsubscribe';

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface StepIntroProps {
  illustration: ReactElement;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** So that the form fits, a short window hides `illustration`, and the keyboard `children` too. */
export function StepIntro({
  illustration,
  title,
  message,
  children,
}: StepIntroProps): ReactElement {
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.intro}>
      {!isKeyboardOpen && !isWindowShort && illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && <Text color="textMuted">{message}</Text>}
      </View>
      {!isKeyboardOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 20, paddingBottom: 16 },
  texts: { gap: 8 },
  title: { maxWidth: 280 },
});
