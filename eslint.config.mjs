import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEVELOPMENT_CODE = '^(\\.\\.?/)+(benchmarks|dev|test|evaluation|training|e2e)/';
const matchLayers = (...layers) => `^(\\.\\./)+(${layers.join('|')})/`;
const VIEW_LAYERS = ['screens', 'components', 'navigation'];
const OUTSIDE_ENGINE = [
  matchLayers(...VIEW_LAYERS, 'store', 'services'),
  '^(react|expo|zustand|node:)',
];
/** Each directory of src/engine imports only those before it. */
const ENGINE_LAYERS = [
  'primitives',
  'runtime',
  'imaging',
  'import',
  'recognition',
  'detection',
  'graphics',
  'placeholders',
  'redaction',
  'review',
  'batch',
  'chat',
  'export',
];

function restrictImports(files, ...expressions) {
  const patterns = [DEVELOPMENT_CODE, ...expressions].map((regex) => ({
    regex,
    message: 'Imports point one way. See docs/architecture.md.',
  }));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default tseslint.config(
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '**/.venv',
      'android',
      'ios',
      'assets',
      'dev/public',
      'server',
    ],
  },
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'import-sort': importSort, 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // Metro loads assets through require().
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
      'react-hooks/exhaustive-deps': 'warn',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  // Document text must never reach a log.
  { files: ['src/**', 'App.tsx', 'index.ts'], rules: { 'no-console': 'error' } },
  restrictImports(['src/**', 'App.tsx', 'index.ts']),
  restrictImports(['src/store/**'], matchLayers(...VIEW_LAYERS)),
  restrictImports(['src/services/**'], matchLayers(...VIEW_LAYERS, 'store')),
  restrictImports(['src/engine/**'], ...OUTSIDE_ENGINE),
  ENGINE_LAYERS.slice(0, -1).map((layer, index) =>
    restrictImports(
      [`src/engine/${layer}/**`],
      ...OUTSIDE_ENGINE,
      matchLayers(...ENGINE_LAYERS.slice(index + 1)),
    ),
  ),
  restrictImports(['src/types/**'], '^\\.\\./'),
  {
    files: ['src/engine/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@shopify/react-native-skia'], allowTypeImports: true }] },
      ],
    },
  },
);
