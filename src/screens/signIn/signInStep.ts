import type { User } from '../../domain/account';
import type { SignInState } from '../../stores/signInStore';

type SignInStep = 'email' | 'code' | 'verifying' | 'name' | 'done';

/** `newUser` is null until this sign-in has started a session. */
export function getSignInStep(
  { request, isVerifyingLink }: SignInState,
  newUser: User | null,
): SignInStep {
  if (newUser !== null) {
    return newUser.displayName === '' ? 'name' : 'done';
  }
  if (isVerifyingLink) {
    return 'verifying';
  }
  return request === null ? 'email' : 'code';
}

/** True when a link launched the app, or an earlier sign-in ended without a display name. */
export function shouldOpenSignInAtLaunch(
  { isVerifyingLink, linkError, accountSwitch }: SignInState,
  signedInUser: User | null,
): boolean {
  const isLinkUnresolved = isVerifyingLink || linkError !== null || accountSwitch !== null;
  return isLinkUnresolved || signedInUser?.displayName === '';
}
