/** Published as ES modules or with Flow types, which Jest cannot run as they are. */
const UNCOMPILED = [
  '@?(react-native|expo|react-navigation|firebase)',
  '@gorhom|@shopify|@noble|standard-navigation',
].join('|');

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.jest.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      './test/phone/libraryMocks.js',
      './test/phone/likeHermes.js',
    ],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
      '\\.mjs$': ['babel-jest', babel],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

const release = {
  displayName: 'Release',
  roots: ['<rootDir>/test/phone/release'],
  testMatch: ['**/*.check.js'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

// With a cold cache, the first test waits for the whole app to be compiled.
module.exports = {
  projects: [project('ios'), project('android'), release],
  testTimeout: 1_800_000,
};
