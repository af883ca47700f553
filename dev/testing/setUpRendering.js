/* global afterEach */
const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
const { NativeModules, ReactNativeVersion } = require('react-native');

// Without these measurements, a list renders all its items.
require('@shopify/flash-list/jestSetup');

// The default of one second is shorter than the first render on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// The preset reports version 1000, for which the stack navigator selects a deprecated API.
NativeModules.PlatformConstants.getConstants = () => ({ reactNativeVersion: ReactNativeVersion });

// The library's own clean-up yields first, which lets queries and lists update outside `act`.
afterEach(() => cleanupAsync());
