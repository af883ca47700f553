module.exports = {
  dependencies: {
    // The Android map needs a Google key, so only iOS links the library.
    'react-native-maps': { platforms: { android: null } },
  },
};
