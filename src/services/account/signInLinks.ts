import type { ServiceContext } from '../ServiceContext';
import { findSession } from './session';
import { verifyCredentials } from './signIn';

const SIGN_IN_LINK_PATTERN = /^jobroll:\/\/sign-in\/?\?(?:.*&)?token=([\w-]+)/i;

/** Never rejects: the sign-in store reports the result. Any other URL is ignored. */
export async function openSignInLink(context: ServiceContext, url: string): Promise<void> {
  const { signInStore } = context;
  const { request, isVerifyingLink, accountSwitch } = signInStore.getState();
  const token = SIGN_IN_LINK_PATTERN.exec(url)?.[1];
  // The system can deliver one link twice, and Android repeats it when it restores the app.
  const isFinished = request === null && findSession(context) !== null;
  if (token === undefined || isVerifyingLink || accountSwitch !== null || isFinished) {
    return;
  }
  signInStore.setState({ isVerifyingLink: true, linkError: null });
  try {
    await verifyCredentials(context, { token });
    signInStore.setState({ isVerifyingLink: false });
  } catch (linkError) {
    signInStore.setState({ isVerifyingLink: false, linkError });
  }
}

export function startSignInLinkListener(context: ServiceContext): void {
  context.platform.links.subscribe((url) => void openSignInLink(context, url));
}

/**
 * Called each time the UI mounts, not once per process: an Android process can start without an
 * activity and can outlive several. Never rejects.
 */
export async function openInitialSignInLink(context: ServiceContext): Promise<void> {
  const { links, logger } = context.platform;
  try {
    const initialUrl = await links.getInitialUrl();
    if (initialUrl !== null) {
      await openSignInLink(context, initialUrl);
    }
  } catch (error) {
    logger.logWarning('Could not read the initial URL', error);
  }
}
