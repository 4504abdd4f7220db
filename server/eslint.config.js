import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const DEV = {group: ['**/dev/**'], message: 'src/ never imports dev/.'};

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `../${layer}/**`),
    message: 'Imports point one way: routes → services → repositories → rules.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/*.generated.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      // Express identifies an error handler by its four parameters.
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
    },
  },
  restrictImports('src/**', DEV),
  restrictImports('src/services/**', DEV, forbidLayers('routes', 'middleware')),
  restrictImports(
    'src/repositories/**',
    DEV,
    forbidLayers('routes', 'middleware', 'services', 'live'),
  ),
  restrictImports('src/rules/**', {
    regex: '^(?!\\./)',
    message: 'The app bundles rules/, so it imports only its own modules.',
  }),
);
