const { availableParallelism } = require('node:os');

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dev/build|functions/build|dist)/'],
};

function nodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...shared,
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/environment.ts',
    setupFilesAfterEnv,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.tsx?$': '@swc/jest' },
  };
}

/** The whole app under jest-expo, adjusted only so that Firebase reaches the emulators. */
function phoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...assetTransforms } = preset.transform;
  const babelOptions = { ...babel[1], plugins: ['@babel/plugin-transform-dynamic-import'] };
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/phone/environment.ts',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/phone/setup.ts',
      '<rootDir>/test/support/close-connections.ts',
    ],
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      '/node_modules/(?!@?(react-native|expo|react-navigation|firebase|sentry|gorhom|shopify)|lucide|standard-navigation|react-error-boundary)',
      ...preset.transformIgnorePatterns.slice(1),
      '\\.cjs\\.js$',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@firebase/firestore$': require.resolve('@firebase/firestore'),
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The functions emulator runs four calls at a time.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 300_000,
  projects: [
    nodeProject('unit', [
      '<rootDir>/{app,components,constants,dev,domain,functions,lib}/**/*.test.ts',
      '<rootDir>/test/model/*.test.ts',
      '<rootDir>/test/indexes/index-*.test.ts',
    ]),
    nodeProject(
      'emulators',
      ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
      ['<rootDir>/test/support/close-connections.ts'],
    ),
    phoneProject('ios'),
    phoneProject('android'),
    nodeProject('indexes', ['<rootDir>/test/indexes/**/*.test.ts', '!**/index-*.test.ts']),
  ],
};
