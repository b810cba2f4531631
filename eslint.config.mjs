import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import jsdoc from 'eslint-plugin-jsdoc';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];

/** Packages with native code that only the adapters in src/platform/adapters may import. */
const NATIVE_MODULES = [
  '@kingstinct/react-native-healthkit',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-audio',
  'expo-file-system',
  'expo-keep-awake',
  'expo-screen-orientation',
  'expo-speech',
  'expo-splash-screen',
  'expo-web-browser',
  'react-native-ble-plx',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-health-connect',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-passkey',
  'react-native-share',
];

const MISSING_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
  property,
  message: 'Hermes may not implement this built-in.',
}));

export default [
  { ignores: ['server/', 'ios/', 'android/', 'build/', 'src/api/generated/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin, jsdoc },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/require-param': ['error', { checkDestructured: false, enableFixer: false }],
      'jsdoc/require-param-type': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}', 'dev/**/*.{js,jsx}', 'test/app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly' } },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Lowercase single words are token names, such as a colour or a variant.
          words: { exclude: ['[a-z][a-zA-Z]*', '[0-9!-/:-@[-`{-~ ·→]+'] },
          'jsx-attributes': { include: ['label', 'title', 'placeholder', 'accessibilityLabel'] },
          'object-properties': { include: ['label', 'title'] },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './server'] },
            { target: './src/!(platform)/**', from: './src/platform/adapters' },
            { target: './src/*.jsx', from: './src/platform/adapters' },
            { target: './src/!(navigation|screens)/**', from: './src/screens' },
            { target: './src/components', from: ['./src/store', './src/api'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/platform/adapters/**', 'src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', ...NATIVE_MODULES, 'lucide-react-native'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a colour token from src/theme.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'A string outside <Text> crashes on a phone.',
        },
      ],
    },
  },
  // Each picture has its own palette, which is the same in both schemes.
  { files: ['src/games/routes/*/*.jsx'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['packages/training/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Date', 'Intl'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]|/testing/', message: 'The engine has no dependencies.' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Math', property: 'random', message: 'The engine is deterministic.' },
        { property: 'localeCompare', message: 'The engine does not depend on the locale.' },
      ],
    },
  },
  { files: ['dev/**'], languageOptions: { globals: { ...globals.browser, require: 'readonly' } } },
  {
    files: ['src/**/*.test.{js,jsx}', 'test/app/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      '*.config.{js,mjs}',
      'bench/**',
      'scripts/**',
      'test/**',
      'packages/training/testing/**',
      'packages/training/**/*.test.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright runs callbacks in the page, and reads a fixture's dependencies from its pattern.
    files: ['test/e2e/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];
