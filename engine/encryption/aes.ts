import { concatBytes } from '@/domain/bytes';

export const BLOCK_BYTES = 16;

/** WebCrypto's types exclude shared memory, which the engine never uses. */
type Bytes = Uint8Array<ArrayBuffer>;

export function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export async function computeDigest(algorithm: string, data: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest(algorithm, data as Bytes));
}

export function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key as Bytes, 'AES-CBC', false, ['encrypt']);
}

async function encryptCbc(key: CryptoKey, iv: Uint8Array, data: Uint8Array): Promise<Uint8Array> {
  const algorithm = { name: 'AES-CBC', iv: iv as Bytes };
  return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, data as Bytes));
}

/** A string or a stream as a PDF stores it: a random IV, then the padded ciphertext. */
export async function encryptData(key: CryptoKey, data: Uint8Array): Promise<Uint8Array> {
  const iv = getRandomBytes(BLOCK_BYTES);
  return concatBytes([iv, await encryptCbc(key, iv, data)]);
}

/** AES-CBC without padding. The length of `blocks` is a multiple of BLOCK_BYTES. */
export async function encryptBlocks(
  key: Uint8Array,
  blocks: Uint8Array,
  iv: Uint8Array = new Uint8Array(BLOCK_BYTES),
): Promise<Uint8Array> {
  const ciphertext = await encryptCbc(await importKey(key), iv, blocks);
  return ciphertext.subarray(0, blocks.length);
}
