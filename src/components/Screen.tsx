import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';

interface ScreenProps {
  children?: ReactNode;
}

/** Keeps its children clear of the status bar and the keyboard. They reach the bottom edge. */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colorScheme, pageGradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={styles.page}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {pageGradient.length > 0 && <Gradient stops={pageGradient} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
