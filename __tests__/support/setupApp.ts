import { Platform, ScrollView } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest replaces an asset with a placeholder, so Skia reads the font files from their packages.
jest.mock('@/operations/drawing/fonts', () =>
  jest.requireActual<typeof import('./testFonts')>('./testFonts'),
);

// Transitions then end inside the `act` that starts them, instead of on a timer after it.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// The test renderer gives a view no native tag, which Reanimated's useScrollOffset requires.
Object.assign(ScrollView.prototype, { getScrollableNode: () => 1 });
