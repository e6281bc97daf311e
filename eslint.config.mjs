import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { boundaryRules, plainTypeScriptRules } from './eslint/boundaries.mjs';

const source = ['{app,backend,frontend,shared}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '.cache',
    'data',
    'test-results',
    'app/{.expo,android,ios}',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: source,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...boundaryRules,
      'no-console': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,frontend}/src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['shared/**', 'app/src/{sync,api}/**'],
    rules: plainTypeScriptRules,
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    // Jest's mock factories can only use require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
