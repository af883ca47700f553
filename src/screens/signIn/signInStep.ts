import type { User } from '../../domain/account/account';
import type { SignInState } from '../../stores/signInStore';

type SignInStep = 'email' | 'code' | 'verifying' | 'name' | 'done';

/** `user` is null while signed out, and for the session that the user has asked to replace. */
export function getSignInStep(
  { request, isVerifyingLink }: SignInState,
  user: User | null,
): SignInStep {
  if (isVerifyingLink) {
    return 'verifying';
  }
  // A link for an account switch can open the screen while the previous user is signed in.
  if (request !== null) {
    return 'code';
  }
  if (user === null) {
    return 'email';
  }
  return user.displayName === '' ? 'name' : 'done';
}

/** True when a link arrived during the launch, or a sign-in ended without a display name. */
export function shouldOpenSignInAtLaunch(
  { isVerifyingLink, linkError, accountSwitch }: SignInState,
  signedInUser: User | null,
): boolean {
  const isLinkUnresolved = isVerifyingLink || linkError !== null || accountSwitch !== null;
  return isLinkUnresolved || signedInUser?.displayName === '';
}
