import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Forbids imports of the given workspaces, by package name or by relative path. */
function restrictImports(workspaces, patterns = []) {
  const regex = `^(@roomchoir/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`;
  const message = 'Imports point one way: dev, test, bench -> mobile, desktop, backend -> core.';
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...patterns] }] };
}

const TOOLING_WORKSPACES = ['dev', 'test', 'bench'];
const TEST_FILES = ['**/__tests__/**'];
const PLATFORM_MESSAGE = 'core/ reaches the platform only through its ports.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', '**/test-results/']),
  js.configs.recommended,
  { files: ['mobile/**/*.js', 'dev/**/*.js', 'desktop/window/**/*.js'], extends: [expoConfig] },
  { ignores: ['core/**'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.node } },
  { files: ['mobile/**/__tests__/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/browser/**', 'test/system/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    rules: {
      eqeqeq: 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['core/**/*.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: { TextEncoder: 'readonly', TextDecoder: 'readonly' } },
    rules: restrictImports(
      [...TOOLING_WORKSPACES, 'mobile', 'desktop', 'backend'],
      [{ regex: '^(node:|react|expo|@expo|@react|zustand$)', message: PLATFORM_MESSAGE }],
    ),
  },
  {
    files: ['mobile/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports([...TOOLING_WORKSPACES, 'desktop', 'backend']),
  },
  { files: ['desktop/**/*.js'], ignores: TEST_FILES, rules: restrictImports([...TOOLING_WORKSPACES, 'backend']) },
  { files: ['backend/**/*.js'], rules: restrictImports([...TOOLING_WORKSPACES, 'mobile', 'desktop']) },
]);
