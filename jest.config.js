const sourceRoots = ['core', 'services', 'features', 'components', 'hooks', 'context'];

/** Pure logic runs in plain Node, which starts far sooner than the native presets. */
const logic = {
  displayName: 'logic',
  testEnvironment: '<rootDir>/test/support/logicEnvironment.js',
  testMatch: sourceRoots.map((root) => `<rootDir>/${root}/**/*.test.ts`),
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
};

module.exports = { projects: [logic] };
