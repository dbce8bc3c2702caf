import reactNativeConfig from '@react-native/eslint-config/flat';

const DEV_AND_TEST = ['@phusa/dev', '@phusa/test', '**/dev/**', '**/test/**'];
const FIREBASE = ['firebase', 'firebase-admin', 'firebase-functions'];

/** Forbids `files` to import dev tooling, tests, the `workspaces` named and the `packages` named. */
function restrictImports(files, workspaces, packages = []) {
  const workspacePatterns = workspaces.flatMap(name => [`@phusa/${name}`, `**/${name}/src/**`]);
  const group = [...DEV_AND_TEST, ...workspacePatterns, ...packages.map(name => `/${name}`)];
  const message = 'See the import boundaries in docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default [
  {
    ignores: [
      '**/dist/',
      '.data/',
      '.cache/',
      '.bench/',
      '**/test-results/',
      'mobile/android/',
      'mobile/ios/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: {
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { presets: ['module:@react-native/babel-preset'] },
      },
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    // Module augmentation works only with interfaces.
    files: ['**/*.d.ts'],
    rules: { '@typescript-eslint/consistent-type-definitions': 'off' },
  },
  {
    files: ['*/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(
    ['core/src/**'],
    ['backend', 'mobile', 'backoffice'],
    [...FIREBASE, 'react', 'react-native', 'node:*'],
  ),
  restrictImports(['backend/src/**'], ['mobile', 'backoffice']),
  restrictImports(['backoffice/src/**'], ['backend', 'mobile']),
  restrictImports(['mobile/src/**'], ['backend', 'backoffice'], FIREBASE),
  restrictImports(['mobile/src/api/**', 'mobile/index.js'], ['backend', 'backoffice']),
];
