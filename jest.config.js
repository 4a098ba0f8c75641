/** @type {(platform: string) => object} */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/support/device.ts'],
  // Jest has no XMLHttpRequest, so axios reaches the stand-in server through Node.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/screens/support/startStandIn.js',
  globalTeardown: '<rootDir>/tests/screens/support/stopStandIn.js',
  // The first test compiles the whole app.
  testTimeout: 240_000,
};
