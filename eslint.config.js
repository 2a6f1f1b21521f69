const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const INFRASTRUCTURE_LAYERS = ['ui', 'storage', 'services', 'i18n'];

const forbidImports = (layer, forbiddenLayers) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
});

const forbidLiteral = (pattern, message) =>
  [`Literal[value=${pattern}]`, `TemplateElement[value.raw=${pattern}]`].map((selector) => ({
    selector,
    message,
  }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test'] },
            forbidImports('domain', ['app', 'features', ...INFRASTRUCTURE_LAYERS]),
            ...INFRASTRUCTURE_LAYERS.map((layer) => forbidImports(layer, ['app', 'features'])),
            forbidImports('features', ['app']),
            forbidImports('features/followUp', ['features/calculator']),
            {
              target: ['./src/!(services)/**', './src/*.tsx'],
              from: './src/services/device/**',
              message: 'Only the entries import service implementations.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'i18next'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/ui/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...forbidLiteral('/#[0-9a-fA-F]{6}|rgba?\\(/', 'Colors come from src/ui/theme.'),
        ...forbidLiteral('/\\b(text|rounded|bg)-\\[/', 'Arbitrary values bypass src/ui/theme.'),
        ...forbidLiteral('/\\buppercase\\b/', 'Uppercase breaks Turkish İ and µmol/L.'),
        {
          selector: 'Property[key.name=/^(fontSize|borderRadius)$/] > Literal',
          message: 'Font sizes and radii come from src/ui/theme.',
        },
      ],
    },
  },
]);
