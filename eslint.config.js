const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'services', 'lib', 'constants'];
const PRODUCT_FILES = ['index.ts', `{${LAYERS.join(',')},widgets,modules}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const COLOR_SOURCE_FILES = ['constants/theme.ts', 'widgets/**'];

// Providers render toasts and sheets, so they may use the design system and hooks.
const PROVIDER_EXCEPTIONS = { components: ['ui'], hooks: ['.'] };

const IMPORT_ZONES = [
  { target: '.', from: ['dev', 'tests'], message: 'Product code must not import dev/ or tests/.' },
  ...LAYERS.flatMap((layer, layerIndex) =>
    LAYERS.slice(0, layerIndex).map((upperLayer) => ({
      target: layer,
      from: upperLayer,
      except: layer === 'providers' ? PROVIDER_EXCEPTIONS[upperLayer] : [],
      message: `Imports run one way: ${LAYERS.join(' > ')}.`,
    })),
  ),
];

const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles everything that a barrel file exports.',
}));

const NATIVE_WINDOW_IMPORTS = {
  name: 'react-native',
  importNames: ['Modal', 'Alert'],
  message: 'It opens a native window above the privacy overlay. Use an in-tree sheet.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react($|[-/])|expo($|[-/])|@expo|@react-|@tanstack/react-)',
  message: 'lib/ holds pure functions: no React and no Expo.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
];
const HERMES_MISSING_GLOBALS = ['Buffer', 'crypto', 'Iterator', 'document', 'localStorage'];
const HERMES_MISSING_SYNTAX = [
  // Iterator helpers, such as map.values().filter(). Object.values() takes an argument.
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  'ImportDeclaration[source.value=/^date-fns.intlFormatDistance$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const COLOR_PATTERN = String.raw`/(^|\s)#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|\b(rgb|hsl)a?\(/i`;
const COLOR_LITERAL_SYNTAX = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  // The color prop of a component is typed, and takes a tone's name.
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|gr[ae]y|red|green|blue|orange|yellow)$/]',
].map((selector) => ({ selector, message: 'Take colours from constants/theme.ts.' }));

const LETTER_PATTERN = String.raw`/\p{L}/u`;
const TEXT_LITERAL_SYNTAX = [
  `JSXText[value=${LETTER_PATTERN}]`,
  `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=${LETTER_PATTERN}]`,
  `JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|label|message|placeholder|title)$/] > Literal[value=${LETTER_PATTERN}]`,
].map((selector) => ({ selector, message: 'Translate user-facing text with t().' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // An async function without await still turns a thrown error into a rejection.
      '@typescript-eslint/require-await': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // It implements expo-sqlite's getAllAsync<Row>, whose row type is unchecked by design.
    files: ['dev/sqlite.fake.ts'],
    rules: { '@typescript-eslint/consistent-type-assertions': 'off' },
  },
  {
    // A merged interface must repeat the type parameters of the original.
    files: ['components/layout/flat-list.d.ts'],
    rules: { '@typescript-eslint/no-unused-vars': 'off' },
  },
  {
    files: TEST_FILES,
    // Jest types asymmetric matchers, such as expect.any(String), as any.
    rules: { '@typescript-eslint/no-unsafe-assignment': 'off' },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, NATIVE_WINDOW_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX,
        ...TEXT_LITERAL_SYNTAX,
        ...COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: COLOR_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX, ...TEXT_LITERAL_SYNTAX] },
  },
  {
    files: ['lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [FRAMEWORK_IMPORTS] }],
    },
  },
]);
