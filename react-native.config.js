module.exports = {
  dependencies: {
    // Only Android's FLAG_SECURE is used. On iOS the app draws its own cover view.
    'react-native-capture-protection': { platforms: { ios: null } },
  },
};
