const { readdirSync } = require('node:fs');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

/** Imports point down this list only. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'context',
  'services',
  'theme.ts',
  'locales',
  'core',
];
const ENTRY = ['index.ts', 'registerApp.tsx'];
const TOOLING = ['dev', 'test', 'bench'];

const layerZones = [
  ...LAYERS.map((target, i) => ({ target, from: [...ENTRY, ...LAYERS.slice(0, i), 'server', ...TOOLING] })),
  { target: ENTRY, from: ['server', ...TOOLING] },
  { target: 'server', from: [...LAYERS.filter((layer) => layer !== 'core'), ...TOOLING] },
];

const features = readdirSync(path.join(__dirname, 'features'));
const featureZones = features.map((feature) => ({
  target: `features/${feature}`,
  from: 'features',
  except: [feature, ...features.map((other) => `${other}/index.ts`)],
  message: 'Use another feature through its index.ts.',
}));

const onHermes = { message: 'Hermes does not have this.' };

const LOCAL_DATE_METHODS =
  '[gs]et(FullYear|Year|Month|Date|Day|Hours|Minutes|Seconds|Milliseconds|TimezoneOffset)|to(Date|Time|Locale|LocaleDate|LocaleTime)String';
const localTime = { message: 'Local time is wrong on Hermes. Use toWallTime or wallTimeToInstant.' };
const localTimeBans = [
  { selector: `MemberExpression[property.name=/^(${LOCAL_DATE_METHODS})$/]`, ...localTime },
  { selector: 'NewExpression[callee.name="Date"][arguments.length>1]', ...localTime },
  { selector: 'NewExpression[callee.name="Date"] > SpreadElement', ...localTime },
  { selector: 'CallExpression[callee.name="Date"]', ...localTime },
  { selector: 'ImportSpecifier[imported.name="scaleTime"]', ...localTime },
  {
    selector: '[callee.property.name="DateTimeFormat"][arguments.length>0]',
    message: 'It keeps an old zone, and on Hermes any calendar. Use gregorianDateFormat.',
  },
];

const KIND_NAME =
  '/^(integer|double|string|date|text|picture|movie|yesNo|choice|tags|rating|count|money|percent|unit|duration|web|phone|email|link)$/';
const namesKind = (node) =>
  `:matches([${node}.name=/[tT]ype$/], [${node}.property.name=/[tT]ype$/], [${node}.callee.name="valueKindOf"],` +
  ` [${node}.object.name="format"], [${node}.object.property.name="format"])`;
const typeNameBans = [
  `BinaryExpression[right.value=${KIND_NAME}]${namesKind('left')}`,
  `BinaryExpression[right.value=${KIND_NAME}]${namesKind('left.expression')}`,
  `SwitchStatement${namesKind('discriminant')} > SwitchCase[test.value=${KIND_NAME}]`,
  `SwitchStatement${namesKind('discriminant.expression')} > SwitchCase[test.value=${KIND_NAME}]`,
  `CallExpression${namesKind('arguments.0')} > MemberExpression > ArrayExpression > Literal[value=${KIND_NAME}]`,
].map((selector) => ({ selector, message: 'Do not branch on a type or format. Ask rulesOf(property).' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results', '.cache'] },
  expo,
  {
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', ...localTimeBans, ...typeNameBans],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...onHermes },
        { object: 'Object', property: 'groupBy', ...onHermes },
        { object: 'Map', property: 'groupBy', ...onHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', ...onHermes },
        { object: 'Intl', property: 'ListFormat', ...onHermes },
        { object: 'Intl', property: 'Segmenter', ...onHermes },
      ],
    },
  },
  {
    files: ['core/values/kinds/**', 'core/conversions/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...localTimeBans] },
  },
  {
    files: ['{features,components,hooks}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/context/account'],
              importNames: ['useOpenAccount'],
              message: 'Use or add a hook in context/.',
            },
          ],
        },
      ],
    },
  },
]);
