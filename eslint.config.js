const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A folder may import from its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['repositories', 'api', 'services', 'drawing'],
  ['styles', 'config', 'assets'],
  ['protocol'],
  ['domain'],
  ['types'],
];
const SHARED_WITH_SERVER = ['protocol', 'domain', 'types'];
const NEVER_SHIPPED = ['dev', 'test'];

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), 'server', ...NEVER_SHIPPED],
  })),
  {
    target: 'server',
    from: [...LAYERS.flat().filter((name) => !SHARED_WITH_SERVER.includes(name)), ...NEVER_SHIPPED],
  },
  { target: ['index.ts', 'app.config.ts', 'scripts'], from: ['server', ...NEVER_SHIPPED] },
];

module.exports = defineConfig([
  { ignores: ['**/.cache', '**/.expo', 'ios', 'android'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['dev/**', 'scripts/**', 'server/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
