const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

/** A feature may import only the features listed before it, which rules out cycles. */
const FEATURE_ORDER = [
  'playback',
  'premium',
  'sync',
  'kits',
  'trainer',
  'practice',
  'cues',
  'transfer',
  'setlists',
  'background',
  'privacy',
  'metronome',
  'settings',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = [
  { target: './src/shared', from: './src', except: ['./shared'] },
  { target: './src/components', from: './src', except: ['./shared', './components'] },
  { target: './src/features', from: './src', except: ['./shared', './components', './features'] },
  { target: './src', from: ['./integrations', './server'] },
  { target: ['./server', './integrations'], from: './src', except: ['./shared'] },
].map((zone) => ({
  ...zone,
  message: 'Imports run one way: entries, navigation, features, components, shared.',
}));

const featureZones = FEATURE_ORDER.map((feature, index) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...FEATURE_ORDER.slice(0, index).map((name) => `./${name}/index.ts`)],
  message: 'Import only the index.ts of a feature that precedes this one in FEATURE_ORDER.',
}));

const shippedCodeZone = {
  target: ['./src', './server', './integrations', './index.ts'],
  from: ['./dev', './test', './bench'],
  message: 'Shipped code must not import dev/, test/ or bench/.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'test-results', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every dependency to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, shippedCodeZone] },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          words: { exclude: [/^\P{Letter}*$/u] },
          'jsx-attributes': {
            include: ['.*([lL]abel|[hH]int|[tT]itle|[mM]essage)', 'placeholder', 'description'],
          },
        },
      ],
    },
  },
]);
