import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jsdoc from 'eslint-plugin-jsdoc';
import globals from 'globals';

/** Routes call services, and services call repositories. No layer imports one above it. */
const IMPORT_ZONES = [
  { target: './src', from: ['./bench', './dev', './scripts', './test'] },
  { target: './dev', from: './test' },
  { target: './src/{routes,jobs,realtime}/**', from: './src/{repositories,database}/**' },
  { target: './src/services/**', from: './src/{routes,middleware,jobs}/**' },
  {
    target: './src/{repositories,database,schemas}/**',
    from: './src/{routes,middleware,jobs,services}/**',
  },
];

export default [
  js.configs.recommended,
  {
    plugins: { import: importPlugin, jsdoc },
    languageOptions: { globals: globals.node },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'max-lines': ['error', 260],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/require-param': ['error', { checkDestructured: false, enableFixer: false }],
      'jsdoc/require-param-type': 'error',
      'jsdoc/require-returns': ['error', { publicOnly: true }],
      'jsdoc/require-returns-type': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-console': ['error', { allow: ['error'] }] } },
  {
    files: ['src/{routes,middleware,services,jobs}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="query"]',
          message: 'SQL belongs in src/repositories.',
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Read the time from the injected clock.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the time from the injected clock.' },
      ],
    },
  },
  {
    // Vitest reads a fixture's dependencies from its pattern.
    files: ['test/support/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];
