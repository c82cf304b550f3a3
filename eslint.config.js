import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UNTYPED = ['**/*.test.{ts,tsx}', '**/*.fixtures.ts', 'test/**', 'bench/**', '**/*.{js,cjs}', 'vitest.config.ts'];

/** Imports go one way: dev, test, bench → app, server → data → core. */
const mayNotImport = (folder, workspaces) => ({
  files: [`${folder}/**`],
  ignores: UNTYPED,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^@train-times/(${workspaces.join('|')})|^(\\.\\./)+(dev|test|bench)/` }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{app,dev}/{ios,android}']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.node.json', 'tsconfig.app.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      // Geometry indexes typed arrays inside bounds that it has just checked.
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: UNTYPED,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport('core', ['data', 'app', 'server', 'dev', 'test']),
  mayNotImport('data', ['app', 'server', 'dev', 'test']),
  mayNotImport('server', ['app', 'dev', 'test']),
  mayNotImport('app', ['server', 'dev', 'test']),
);
