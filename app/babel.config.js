const { resolveApiBaseUrl } = require('./apiBaseUrl.config');

module.exports = (api) => {
  const apiBaseUrl = resolveApiBaseUrl(process.env.API_BASE_URL, api.env() === 'production');

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.API_BASE_URL': apiBaseUrl }],
      // zod uses this syntax.
      '@babel/plugin-transform-export-namespace-from',
      // This plugin must be the last. Jest mocks the worklet runtime, so tests do not need it.
      ...(api.env('test') ? [] : ['react-native-worklets/plugin']),
    ],
  };
};
