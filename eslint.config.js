const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'].map(
  (layer) => `./src/${layer}`,
);
const SERVER_LAYERS = ['handlers', 'jobs', 'services', 'ports', 'domain'].map(
  (layer) => `./functions/${layer}`,
);

const listLayerZones = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const IMPORT_ZONES = [
  ...listLayerZones(APP_LAYERS),
  ...listLayerZones(SERVER_LAYERS),
  { target: ['./src/theme', './src/utils', './src/config'], from: APP_LAYERS },
  { target: './src/components/ui', from: ['./src/hooks', './src/store', './src/services'] },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  {
    target: ['./index.js', './src', './functions', './scripts'],
    from: ['./dev', './test', './bench'],
  },
];

const DEVICE_MODULES = {
  regex:
    '^(firebase/|react-native-maps|@react-native-(community|async-storage)/|expo-(?!linear-gradient|status-bar|constants))',
  message: 'Only src/services may import Firebase or a device module.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|firebase)', message: 'The domain does no I/O.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as an argument.' },
      ],
    },
  },
  {
    ignores: ['src/**', 'functions/domain/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
