const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from the layers after it. */
const layers = [
  'dev',
  'native',
  'app',
  'components',
  'hooks',
  'services',
  'domain',
  'constants',
  'locales',
  'types',
];
const toolDirectories = ['e2e', 'reliability', 'scripts'];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer,
  from: [...layers.slice(0, index + 1), ...toolDirectories],
  message: `${layer}/ imports only from the layers below it: ${layers.join(' > ')}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'dev/.data',
    'dev/public',
    'test-results',
    'types/api.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', `{${layers.join(',')}}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'index.ts', from: ['dev', ...toolDirectories] }] },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{6}([0-9a-fA-F]{2})?|rgba?\\(.*)$/]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    // A Jest test may need to load a module after its mocks or in the middle of a case.
    files: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures call a parameter named `use` and destructure their first parameter.
    files: ['e2e/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['*.js', '{dev,plugins}/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
]);
