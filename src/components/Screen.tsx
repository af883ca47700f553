import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';
import { useIsSheetVisible } from './sheets/sheetStore';

interface ScreenProps {
  children?: ReactNode;
}

/** Keeps its children clear of the status bar and the keyboard. They reach the bottom edge. */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colorScheme, pageGradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const isSheetVisible = useIsSheetVisible();
  // Undefined on the launch and failure screens.
  const navigation = useContext(NavigationContext);

  // The stack navigator does not handle VoiceOver's escape gesture.
  function handleEscape(): void {
    if (navigation?.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    <View collapsable={false} style={styles.page} onAccessibilityEscape={handleEscape}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {pageGradient.length > 0 && <Gradient stops={pageGradient} />}
      <KeyboardAvoidingView
        behavior="padding"
        // A sheet's keyboard would otherwise resize the camera preview or the photo behind it.
        enabled={!isSheetVisible}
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
