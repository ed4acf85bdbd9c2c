const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_SOURCE_FILES = ['index.ts', '{app,components,constants,hooks,lib}/**/*.{ts,tsx}'];

/** Builds selectors for a pattern in a string literal and in a template literal. */
function matchStrings(pattern, ancestor = '') {
  return `${ancestor} :matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`.trim();
}

const CLASS_NAME_CONTEXT =
  ":matches(JSXAttribute[name.name=/[cC]lassName$/], CallExpression[callee.name='clsx'])";
const CONDITIONAL_CONTEXT = ':matches(ConditionalExpression, LogicalExpression)';

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: matchStrings('/(^|[\\s:])(grid|grid-\\S+|-?space-[xy]-\\S+)(\\s|$)/', CLASS_NAME_CONTEXT),
    message: 'NativeWind drops grid and space-* classes on phones. Use flex and gap-*.',
  },
  {
    selector: matchStrings('/(^|[\\s:])shadow(-|\\s|$)/', `${CLASS_NAME_CONTEXT} ${CONDITIONAL_CONTEXT}`),
    message:
      'NativeWind throws on phones when a shadow-* class is added after mount. Apply it unconditionally.',
  },
  {
    selector:
      "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: "NativeWind drops Pressable's function style on phones. Use active: classes.",
  },
  {
    selector: "BinaryExpression[left.object.name='Platform'][left.property.name='OS'][right.value='web']",
    message: 'The app has no browser branch. Pass a stand-in from dev/preview.tsx.',
  },
  {
    selector:
      ":matches(NewExpression[callee.name='Date'], CallExpression[callee.object.name='Date']) > Literal[value=/^(?!\\d{4}-\\d{2})/][raw=/^['\"]/]",
    message: 'Hermes parses only ISO 8601 date strings.',
  },
];

const HEX_COLOR_RESTRICTION = {
  selector: matchStrings('/(^|\\[)#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})($|\\])/i'),
  message: 'Use a theme token instead of a hex color.',
};

/** Forbids `files` to import from the top-level `directories`, by alias or by relative path. */
function restrictImports(files, directories) {
  const zones = directories.map((directory) => ({
    target: '.',
    from: `./${directory}`,
    message:
      'Imports run from app to components and hooks, then to lib and constants; never to dev or tests.',
  }));
  return { files, rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } };
}

module.exports = defineConfig([
  globalIgnores([
    '.dev-data',
    '.expo',
    'android',
    'dist',
    'dist-preview',
    'ios',
    'lib/api/generated',
    'playwright-report',
    'server',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    // These rules parse every imported package, which dominates the run time; tsc reports the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: APP_SOURCE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no crypto. Use expo-crypto.' },
        { name: '__DEV__', message: 'Pass development behavior in from an entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Use [...items].sort().' },
        { object: 'globalThis', property: 'crypto', message: 'Hermes has no crypto. Use expo-crypto.' },
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes has no Intl.${property}.`,
        })),
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS, HEX_COLOR_RESTRICTION],
    },
  },
  {
    files: ['constants/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS] },
  },
  restrictImports(['index.ts', 'app/**'], ['dev', 'tests']),
  restrictImports(['components/**', 'hooks/**'], ['dev', 'tests', 'app']),
  restrictImports(['lib/**', 'constants/**'], ['dev', 'tests', 'app', 'components', 'hooks']),
  // Playwright names a fixture's callback `use`, and requires a destructuring pattern as its first parameter.
  { files: ['tests/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
