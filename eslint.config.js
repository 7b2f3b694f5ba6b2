import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SERVER_LAYERS = ['routes', 'controllers', 'services', 'repositories', 'models'];

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const layersAbove = layers => layers.map(layer => `**/${layer}/**`);

export default [
  { ignores: ['mobile/dist/', 'mobile/android/', 'mobile/ios/', 'mobile/vendor/', 'data/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    ignores: ['mobile/src/**', 'domain/*.js', 'domain/schemas/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/**', 'mobile/web/**', '**/*.web.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        XMLHttpRequest: 'readonly',
        __DEV__: 'readonly',
      },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  ...SERVER_LAYERS.slice(1).map((layer, index) =>
    forbidImports(
      [`backend/src/${layer}/**`],
      layersAbove(SERVER_LAYERS.slice(0, index + 1)),
      `Imports run one way: ${SERVER_LAYERS.join(' → ')}.`,
    ),
  ),
  forbidImports(
    ['backend/src/routes/**'],
    layersAbove(SERVER_LAYERS.slice(2)),
    'A route calls a controller.',
  ),
  forbidImports(
    ['backend/src/lib/**'],
    layersAbove(SERVER_LAYERS),
    'lib/ knows nothing of the business.',
  ),
  forbidImports(
    ['domain/*.js', 'domain/schemas/**'],
    ['node:*', '**/backend/**', '**/mobile/**'],
    'domain/ is pure, and imports neither side.',
  ),
  forbidImports(['mobile/src/screens/**'], ['**/api/client*'], 'A screen uses a resource in api/.'),
  forbidImports(
    ['mobile/src/{api,components,hooks,auth,realtime,storage,device}/**'],
    ['**/screens/**'],
    'Imports run one way: screens → api → client.',
  ),
];
