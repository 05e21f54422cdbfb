const esbuildTransformer = '<rootDir>/__tests__/support/esbuildTransformer.js';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // A global lookup is slow in Jest's sandbox, and pixel loops make millions.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      resolver: 'react-native-reanimated/jest/resolver',
      ...sharedOptions,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/engine/'],
      // Skia's environment loads CanvasKit, so that tests draw real pixels.
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupApp.ts'],
      transform: { '/node_modules/(@jsquash|pdfjs-dist)/.+\\.m?js$': esbuildTransformer },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@jsquash|pdfjs-dist|uuid))',
      ],
    },
    {
      displayName: 'engine',
      testEnvironment: 'node',
      ...sharedOptions,
      testMatch: ['<rootDir>/__tests__/engine/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': esbuildTransformer },
      transformIgnorePatterns: ['/node_modules/(?!@jsquash|pdfjs-dist)'],
    },
  ],
};
