import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const TOOL_CONFIG_FILES = ['**/*.{js,cjs,mjs}', 'vitest.config.mts'];

function forbidWorkspaces(...workspaceNames) {
  return {
    group: workspaceNames.flatMap((name) => [`@waypost/${name}`, `@waypost/${name}/**`]),
    message: 'Imports run one way: tests → dev → mobile, backend → domain.',
  };
}

function restrictImports(patterns, paths = []) {
  const relativeWorkspaceImport = {
    regex: '^(\\.\\./)+(backend|dev|domain|mobile|tests)/',
    message: 'Import another workspace by its package name.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [relativeWorkspaceImport, ...patterns], paths }] };
}

const DEV_WORKSPACES = ['dev-server', 'preview', 'tests'];
const MOBILE_PATTERNS = [forbidWorkspaces('backend', ...DEV_WORKSPACES)];
const MOBILE_PATHS = [
  { name: 'expo-location/next', message: 'Its task wrapper does not await the callback.' },
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'Paths'],
    message: 'The legacy functions type-check but throw at runtime.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results', 'screenshots']),
  eslint.configs.recommended,
  {
    files: ['mobile/**', 'dev/preview/**', 'tests/**/*.tsx'],
    extends: [expoConfig],
    // tsc verifies module resolution and export names.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // winston and React Native declare class instances as interfaces, which this rule reports.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      // RTK Query declares a query without arguments as build.query<Result, void>.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [...TEST_FILES, ...TOOL_CONFIG_FILES],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['domain/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has no global crypto.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks Intl.PluralRules.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: restrictImports([forbidWorkspaces('backend', 'mobile', ...DEV_WORKSPACES)]),
  },
  { files: ['backend/**'], rules: restrictImports([forbidWorkspaces('mobile', ...DEV_WORKSPACES)]) },
  { files: ['dev/**'], rules: restrictImports([forbidWorkspaces('tests')]) },
  { files: ['mobile/**'], rules: restrictImports(MOBILE_PATTERNS, MOBILE_PATHS) },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/services/native/**'],
    rules: restrictImports(
      [
        ...MOBILE_PATTERNS,
        { regex: '^\\..*/native/', message: 'Only mobile/index.tsx imports native services.' },
      ],
      MOBILE_PATHS,
    ),
  },
);
