/** Who may not import whom. Imports run one way: entries, features, shared, core, domain. */
const forbiddenImports = {
  domain: ['src', 'functions', 'web'],
  src: ['functions', 'web'],
  'src/core': ['src/shared', 'src/features', 'src/navigation', 'src/platform'],
  'src/shared': ['src/features', 'src/navigation', 'src/platform'],
  'src/features': ['src/navigation', 'src/platform'],
  functions: ['src', 'web'],
  'functions/src/core': ['functions/src/features', 'functions/src/providers'],
  'functions/src/features': ['functions/src/providers'],
  'functions/src/providers': ['functions/src/features'],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/build', '/functions/dist', '/test-results'],
  settings: {
    'import/internal-regex': `^(${Object.keys(require('./aliases')).join('|')})/`,
    'import/resolver': {typescript: {project: 'tsconfig.json'}},
  },
  rules: {
    curly: 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...Object.entries(forbiddenImports).map(([target, from]) => ({target, from})),
          {target: ['domain', 'src', 'web', 'functions', 'scripts'], from: ['dev', 'test']},
        ],
      },
    ],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['domain/**'],
      rules: {'no-restricted-imports': ['error', {patterns: ['react*', 'firebase*', 'node:*']}]},
    },
    {files: ['test/**'], rules: {'@typescript-eslint/no-non-null-assertion': 'off'}},
  ],
};
