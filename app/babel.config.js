module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin. The worklets plugin must be the last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
