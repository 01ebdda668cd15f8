module.exports = {
  presets: ['babel-preset-expo'],
  // react-native-calendars imports all of lodash for one function. This rewrites the import to that function's module.
  plugins: [['import', { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false }]],
};
