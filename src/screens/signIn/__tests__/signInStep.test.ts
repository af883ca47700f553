import { AppError } from '../../../domain/AppError';
import { IDLE_SIGN_IN_STATE } from '../../../stores/signInStore';
import { getSignInStep, shouldOpenSignInAtLaunch } from '../signInStep';

const USER = { id: 'user', email: 'sam@example.com', displayName: 'Sam Reyes', createdAt: 0 };
const UNNAMED_USER = { ...USER, displayName: '' };
const REQUEST = { email: USER.email, serverUrl: 'https://photos.example.com' };
const REQUESTED_STATE = { ...IDLE_SIGN_IN_STATE, request: REQUEST };

describe('getSignInStep', () => {
  it('asks for the address before a request', () => {
    expect(getSignInStep(IDLE_SIGN_IN_STATE, null)).toBe('email');
  });

  it('asks for the code after a request', () => {
    expect(getSignInStep(REQUESTED_STATE, null)).toBe('code');
  });

  it('continues a request although the previous user is still signed in', () => {
    expect(getSignInStep(REQUESTED_STATE, USER)).toBe('code');
  });

  it('waits while a link is verified', () => {
    expect(getSignInStep({ ...REQUESTED_STATE, isVerifyingLink: true }, null)).toBe('verifying');
  });

  it('asks a user without a display name for one', () => {
    expect(getSignInStep(IDLE_SIGN_IN_STATE, UNNAMED_USER)).toBe('name');
  });

  it('finishes for a user with a display name', () => {
    expect(getSignInStep(IDLE_SIGN_IN_STATE, USER)).toBe('done');
  });
});

describe('shouldOpenSignInAtLaunch', () => {
  it.each([
    ['is being verified', { isVerifyingLink: true }],
    ['has failed', { linkError: new AppError('sign_in_link_invalid', 'token has expired') }],
    [
      'needs an account switch',
      { accountSwitch: { account: { ...REQUEST, user: USER }, sessionToken: 'token' } },
    ],
  ])('is true when a link %s', (_, changes) => {
    expect(shouldOpenSignInAtLaunch({ ...REQUESTED_STATE, ...changes }, null)).toBe(true);
  });

  it('is true when the display name is missing', () => {
    expect(shouldOpenSignInAtLaunch(IDLE_SIGN_IN_STATE, UNNAMED_USER)).toBe(true);
  });

  it('is false for a request whose mail was never opened', () => {
    expect(shouldOpenSignInAtLaunch(REQUESTED_STATE, null)).toBe(false);
  });

  it('is false after a complete sign-in', () => {
    expect(shouldOpenSignInAtLaunch(IDLE_SIGN_IN_STATE, USER)).toBe(false);
  });
});
