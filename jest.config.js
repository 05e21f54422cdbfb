const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/engine/'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupApp.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|uuid))',
      ],
    },
    {
      displayName: 'engine',
      testEnvironment: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/__tests__/engine/**/*.test.ts'],
    },
  ],
};
