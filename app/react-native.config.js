module.exports = {
  dependencies: {
    // The package's android/ directory holds an example app, not a library.
    '@react-native-community/push-notification-ios': { platforms: { android: null } },
  },
};
