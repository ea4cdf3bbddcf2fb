const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Components'],
  ['Hooks', 'Contexts'],
  ['Background'],
  ['Store'],
  ['Database'],
  ['Services'],
  ['Domain'],
  ['Constants'],
  ['Types'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function createLayerConfig(directory, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    {
      regex: `^(@|(\\.\\./)+)(${['dev', 'test', ...upperDirectories].join('|')})/`,
      message: `${directory} may import only from the layers below it.`,
    },
  ];
  if (directory === 'Domain') {
    patterns.push({ regex: '^(react|expo)', message: 'Domain is platform-independent.' });
  }
  return {
    files: [`app/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results', 'screenshots']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@([A-Z]|dev/|test/)',
      'import/ignore': ['node_modules'],
    },
    rules: {
      // TypeScript makes the same check without parsing each imported module again.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['app/Domain/Time/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'moment', message: 'Calendar arithmetic belongs in Domain/Time.' },
      ],
    },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => createLayerConfig(directory, layerIndex)),
  ),
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
