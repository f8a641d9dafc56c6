const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@sentry',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
];

/** Jest runs the `*.test.tsx` files on the phone code path. Vitest runs `*.test.ts` in Node. */
const createProject = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const compilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/mockNativeModules.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves this package's `react-native` field, which Jest ignores.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: {
      // As in the app's bundle, React Compiler compiles our own source only.
      '^(?!.*node_modules).+\\.tsx?$': [babelJest, { ...babelOptions, caller: compilerCaller }],
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
