import { useEffect } from 'react';

import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/routes';
import { findSession } from '../../services/account/session';
import { openInitialSignInLink } from '../../services/account/signInLinks';
import { shouldOpenSignInAtLaunch } from './signInStep';

/** Opens the sign-in screen when a sign-in link arrives. The account service verifies the link. */
export function useSignInLinks(): void {
  const context = useServiceContext();
  const navigation = useAppNavigation();

  useEffect(() => {
    const { signInStore } = context;
    const signedInUser = findSession(context)?.account.user ?? null;
    if (shouldOpenSignInAtLaunch(signInStore.getState(), signedInUser)) {
      navigation.navigate('SignIn');
    }
    return signInStore.subscribe(({ isVerifyingLink }) => {
      if (isVerifyingLink) {
        navigation.navigate('SignIn');
      }
    });
  }, [context, navigation]);

  useEffect(() => {
    void openInitialSignInLink(context);
  }, [context]);
}
