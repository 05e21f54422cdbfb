import { createId } from '@/services/createId';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab),
}));

test('installCrypto lets createId run without a global crypto, as on Hermes', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  jest.requireActual('@/adapters/installCrypto');
  expect(createId()).toBe('abababab-abab-4bab-abab-abababababab');
});
