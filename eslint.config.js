import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/test/**', 'e2e/**'];
const nodeGlobals = Object.fromEntries(['Buffer', 'URL', '__dirname'].map((name) => [name, 'readonly']));

export default defineConfig([
  globalIgnores(['**/dist', 'data{,-demo*}', 'mobile/{.expo,android,ios}', 'mobile/expo-env.d.ts', 'test-results']),
  expo,
  {
    settings: { react: { version: '19' } },
    // The compiler and the bundlers check imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: nodeGlobals } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-console': 'error',
    },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
