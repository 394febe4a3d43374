const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map((directory) => path.resolve(__dirname, directory)),
  // Babel inlines this value, so a cached transform is valid for one value only.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL ?? ''}`,
});
