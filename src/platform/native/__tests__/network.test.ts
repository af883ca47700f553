import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { wifi: 'wifi', ethernet: 'ethernet' },
  configure: jest.fn(),
  refresh: jest.fn(),
}));
// Node has no XMLHttpRequest.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

it.each([
  ['wifi', { type: 'wifi', isConnected: true }],
  ['wifi', { type: 'ethernet', isConnected: true }],
  ['cellular', { type: 'cellular', isConnected: true }],
  ['cellular', { type: 'vpn', isConnected: true }],
  ['cellular', { type: 'unknown', isConnected: null }],
  ['offline', { type: 'none', isConnected: false }],
])('returns %s for %j', async (expected, state) => {
  NetInfo.refresh.mockResolvedValue(state);

  expect(await createNetwork().getConnectionType()).toBe(expected);
});

it('turns off the reachability requests to a third party', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
