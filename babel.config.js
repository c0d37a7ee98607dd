module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: require('./aliases'), extensions: ['.ts', '.tsx', '.js', '.json']}],
    // Metro cannot read zod's `export * as` without this.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself; Jest cannot.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
