const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const FEATURES = ['dashboard', 'info', 'sensors', 'apps', 'tools', 'checks', 'settings', 'onboarding'];

const notShipped = { regex: '^[./]+/(dev|test|e2e|bench)/', message: 'Only the dev entry uses stand-ins.' };
const notAdapters = { regex: '^[./]+/platform(/|$)', message: 'The phone entry hands the adapters in.' };
const notApp = { regex: '^[./]+/src/', message: 'The module knows nothing of the app.' };
const notFeatures = { regex: `^[./]+/(${FEATURES.join('|')})/`, message: 'Shared code imports no feature.' };
const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const notInHermes = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"]',
  'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(unit|notation)$/]',
].map((selector) => ({ selector, message: 'This works in Chromium but not in Hermes.' }));

const domGlobals = ['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'indexedDB'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'test-results'] },
  expo,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,modules,platform,dev}/**/*.{ts,tsx}', 'index.ts', 'app.config.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,modules,platform}/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      ...banImports(notShipped),
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...notInHermes],
      'no-restricted-globals': ['error', '__DEV__', ...domGlobals],
    },
  },
  { files: ['src/**'], rules: banImports(notShipped, notAdapters) },
  { files: ['src/{live,store,ui,i18n}/**'], rules: banImports(notShipped, notAdapters, notFeatures) },
  { files: ['modules/**/*.ts'], rules: banImports(notShipped, notAdapters, notApp) },
]);
