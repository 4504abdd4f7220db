const DEV = {
  group: ['**/dev/**'],
  message: 'Only entry points in dev/ and tests import dev/.',
};
const DEVICE = {
  group: ['**/services/device', '**/services/device/**'],
  message:
    'Only index.js imports device adapters; use the Services interfaces.',
};
const SERVER = {
  group: ['**/../server/**'],
  message: 'Import the shared rules from domain/rules.',
};

/** Returns a pattern that forbids relative imports from the given src/ directories. */
function forbidLayers(...layers) {
  return {
    group: [
      ...layers.map(layer => `**/../${layer}/**`),
      '!**/api/schema.generated',
    ],
    message:
      'Imports point one way: screens and tasks → store → api and services → domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const COMMON = [DEV, DEVICE, SERVER];
const ABOVE_STORE = [
  'screens',
  'components',
  'navigation',
  'contexts',
  'hooks',
  'tasks',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '!.ci',
    '!.*.js',
    '/server/',
    'build/',
    'dist/',
    'coverage/',
    '*.generated.ts',
  ],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: ['.ci/*.js', 'test/**/*.js'], env: {node: true, es2021: true}},
    restrictImports(['index.js'], DEV),
    restrictImports(['src/**'], ...COMMON),
    restrictImports(
      ['src/screens/**', 'src/hooks/**'],
      ...COMMON,
      forbidLayers('api', 'tasks'),
    ),
    restrictImports(
      ['src/components/**', 'src/widget/**'],
      ...COMMON,
      forbidLayers('screens', 'store', 'api', 'tasks'),
    ),
    restrictImports(
      ['src/tasks/**'],
      ...COMMON,
      forbidLayers('screens', 'components', 'navigation'),
    ),
    restrictImports(['src/store/**'], ...COMMON, forbidLayers(...ABOVE_STORE)),
    restrictImports(
      ['src/api/**', 'src/services/**'],
      ...COMMON,
      forbidLayers(...ABOVE_STORE, 'store'),
    ),
    restrictImports(
      ['src/domain/**'],
      ...COMMON,
      forbidLayers(...ABOVE_STORE, 'store', 'api', 'services'),
      {
        group: ['react', 'react-native*'],
        message: 'domain/ holds pure rules.',
      },
    ),
    restrictImports(['src/domain/rules.ts'], DEV),
  ],
};
