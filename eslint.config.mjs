import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.{spec,test,e2e-spec}.{ts,tsx}', '**/test/**'];
const forbid = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default tseslint.config(
  {
    ignores: [
      '**/dist/',
      'mobile/build/',
      '**/generated/',
      '**/.cache/',
      '.data*/',
      '**/test-results/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'frontend/src/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(
    ['core/src/**'],
    ['@countdown/*', 'node:*', 'react*'],
    'core is pure and imports no layer.',
  ),
  forbid(
    ['backend/src/**'],
    ['@countdown/mobile*', '@countdown/frontend*'],
    'The backend imports only core.',
  ),
  forbid(
    ['mobile/src/screens/**', 'mobile/src/components/**'],
    ['axios', '@countdown/backend*', '@countdown/frontend*'],
    'Screens reach the server through the hooks in src/api.',
  ),
);
