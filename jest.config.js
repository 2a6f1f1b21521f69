const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Pure TypeScript (`*.test.ts`) runs once, without React Native. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
  moduleNameMapper: {
    ...ALIASES,
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

/** Screens and native services (`*.test.tsx`) run on both phone presets. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      // The preset's caller, with the React Compiler that app.config.ts turns on for Metro.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      // The files that Metro resolves through each package's `react-native` field.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...ALIASES,
    },
  };
}

module.exports = {
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
};
