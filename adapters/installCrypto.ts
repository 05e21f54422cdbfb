import { getRandomValues } from 'expo-crypto';

// Hermes has no global `crypto`, which uuid reads.
globalThis.crypto ??= { getRandomValues } as Crypto;
