const TRANSFORMER = '<rootDir>/test/support/transformer.js';

// Reading a global is very slow in Jest's sandbox, so each module gets these as its own variables.
const HOT_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

const sourceRoots = ['core', 'services', 'features', 'components', 'hooks', 'context'];

/** Pure logic runs in plain Node, which starts far sooner than the native presets. */
const logic = {
  displayName: 'logic',
  testEnvironment: '<rootDir>/test/support/logicEnvironment.js',
  testMatch: sourceRoots.map((root) => `<rootDir>/${root}/**/*.test.ts`),
  sandboxInjectedGlobals: HOT_GLOBALS,
  // d3 comes as .mjs files, which Jest leaves alone unless told.
  transform: { '\\.m?[jt]sx?$': TRANSFORMER },
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes|@noble|d3-|internmap|country-to-currency|saxen)'],
};

const untranspiled = [
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'victory-native',
  'victory-[^/]+/es',
  'd3-',
  'internmap',
  'color',
  'country-to-currency',
  'nanoid',
  'saxen',
  '@noble',
];

/** Renders the real routes as the phone would, with the native modules mocked. */
function native(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [expoPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const transformer = [TRANSFORMER, babelOptions];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    sandboxInjectedGlobals: HOT_GLOBALS,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/native/setup.ts'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      expoPattern.replace('(?!(', `(?!(${untranspiled.join('|')}|`),
      ...otherPatterns,
      '/node_modules/@react-native/codegen/',
    ],
  };
}

module.exports = {
  projects: [logic, native('ios'), native('android')],
  // With a cold cache, a file's first test also compiles the whole app.
  testTimeout: 300_000,
};
