const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'engine'];
const REACT_LAYERS = ['app', 'components', 'hooks', 'stores'];
const SHARED_PATHS = ['config', 'constants', 'locales', 'types'];
const PRODUCTION_PATHS = ['index.ts', ...LAYERS, ...SHARED_PATHS, 'widgets', 'plugins'];
const REACT_AND_NATIVE_MODULES = ['react*', '@react-native*', 'expo*', '@expo*', '@bacons/*'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['widgets', ...SHARED_PATHS], from: REACT_LAYERS },
  { target: LAYERS.slice(1), from: 'widgets' },
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'e2e', 'benchmarks', 'scripts'] },
];

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android/*',
      'ios/*',
      'targets/widget/assets',
      'types/api.ts',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // tsc checks imported names; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', `{${LAYERS.join(',')},widgets}/**`],
    rules: { 'no-console': 'error' },
  },
  {
    // This code also runs in the iOS extension, which has no React and no native modules.
    files: ['services/**', 'widgets/ios/**'],
    ignores: ['services/device/**', 'services/app-services.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...REACT_AND_NATIVE_MODULES, '@/services/device/*'] },
      ],
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...REACT_AND_NATIVE_MODULES, 'axios'] }],
    },
  },
]);
