jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest replaces an asset with a placeholder, so Skia reads the font files from their packages.
jest.mock('@/operations/drawing/fonts', () =>
  jest.requireActual<typeof import('./testFonts')>('./testFonts'),
);
