import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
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

/** Hides `illustration` and `children` while the keyboard is open, so that the form fits above it. */
export function StepIntro({
  illustration,
  title,
  message,
  children,
}: StepIntroProps): ReactElement {
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <View style={styles.intro}>
      {!isKeyboardOpen && illustration}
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
