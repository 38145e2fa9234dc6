const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  'cheap-ruler',
  'p-timeout',
  'react-error-boundary',
  'standard-navigation',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs',
  'firebase/',
  '@firebase',
];

const defineNodeProject = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  transformIgnorePatterns: ['/node_modules/(?!cheap-ruler|p-timeout)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpNode.js'],
});

function defineAppProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testEnvironment: '<rootDir>/test/app/environment.cjs',
    testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/mockNativeModules.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 3,
  projects: [
    ...['domain', 'rules', 'functions', 'contracts', 'indexes'].map(defineNodeProject),
    ...['android', 'ios'].map(defineAppProject),
  ],
};
