import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once `shouldLeave` is true and no other screen covers it. */
export function useGoBackWhen(shouldLeave: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldLeave && isFocused) {
      navigation.goBack();
    }
  }, [shouldLeave, isFocused, navigation]);
}
