const moduleNameMapper = Object.fromEntries(
  Object.entries(require('./aliases')).map(([alias, folder]) => [
    `^${alias}/(.*)$`,
    `${folder}/$1`,
  ]),
);

const inNode = {
  moduleNameMapper,
  // PDFKit requires these, and they come only as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(fontkit|brotli|dfa|unicode-properties|unicode-trie|linebreak|@noble/ciphers)/)',
  ],
  transform: {
    '\\.ts$|node_modules/.+\\.js$': [
      '@swc/jest',
      {jsc: {target: 'es2022', parser: {syntax: 'typescript'}}},
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...inNode,
      displayName: 'domain',
      roots: ['test/domain'],
      setupFiles: ['./test/support/seedProperties.ts'],
    },
    {
      ...inNode,
      displayName: 'server',
      roots: ['test/server', 'test/rules'],
      setupFiles: ['./test/support/seedProperties.ts'],
      globalSetup: './test/support/startDatabases.js',
      globalTeardown: './test/support/stopDatabases.js',
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      roots: ['test/app'],
      moduleNameMapper,
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        './test/app/support/nativeModules.js',
      ],
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|uqr|@invertase|@reduxjs|react-redux|immer|nanoid|country-to-currency|countries-and-timezones|@?firebase|d3-|internmap|standard-navigation))',
      ],
    },
  ],
};
