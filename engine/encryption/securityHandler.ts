import { PDFHexString, type PDFContext, type PDFDict } from 'pdf-lib';

import { concatBytes } from '@/domain/bytes';
import { MAX_PASSWORD_BYTES } from '@/domain/pdfPassword';

import { BLOCK_BYTES, computeDigest, encryptBlocks, getRandomBytes } from './aes';

// The standard security handler, revision 6 (ISO 32000-2, 7.6.4).

export const KEY_BYTES = 32;
const SALT_BYTES = 8;
const MIN_ROUND_COUNT = 64;
const REPETITION_COUNT = 64;
const ROUND_DIGESTS = ['SHA-256', 'SHA-384', 'SHA-512'];

/** Every permission bit is set: whoever knows the password may do anything. */
const PERMISSIONS = -4;

export function toHexString(bytes: Uint8Array): PDFHexString {
  return PDFHexString.of(Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(''));
}

/**
 * The /Encrypt dictionary. Acrobat normalizes a typed password (SASLprep) and most other readers do
 * not, so the user password is the one typed and the owner password is its normal form.
 */
export async function createEncryptDict(
  context: PDFContext,
  fileKey: Uint8Array,
  password: string,
): Promise<PDFDict> {
  const user = await protectKey(fileKey, password, new Uint8Array());
  const owner = await protectKey(fileKey, password.normalize('NFKC'), user.verifier);
  return context.obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: KEY_BYTES * 8,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: KEY_BYTES } },
    StmF: 'StdCF',
    StrF: 'StdCF',
    P: PERMISSIONS,
    U: toHexString(user.verifier),
    UE: toHexString(user.encryptedKey),
    O: toHexString(owner.verifier),
    OE: toHexString(owner.encryptedKey),
    Perms: toHexString(await encryptPermissions(fileKey)),
  });
}

/** Algorithms 8 and 9. `userVerifier` is empty for the user password. */
async function protectKey(fileKey: Uint8Array, password: string, userVerifier: Uint8Array) {
  const passwordBytes = new TextEncoder().encode(password).subarray(0, MAX_PASSWORD_BYTES);
  const salts = [getRandomBytes(SALT_BYTES), getRandomBytes(SALT_BYTES)];
  const [validationHash, intermediateKey] = await Promise.all(
    salts.map((salt) => hashPassword(passwordBytes, salt, userVerifier)),
  );
  return {
    verifier: concatBytes([validationHash, ...salts]),
    encryptedKey: await encryptBlocks(intermediateKey, fileKey),
  };
}

/** Algorithm 2.B. */
async function hashPassword(password: Uint8Array, salt: Uint8Array, userVerifier: Uint8Array) {
  let hash = await computeDigest('SHA-256', concatBytes([password, salt, userVerifier]));
  for (let roundCount = 1; ; roundCount += 1) {
    const sequence = concatBytes([password, hash, userVerifier]);
    const ciphertext = await encryptBlocks(
      hash.subarray(0, BLOCK_BYTES),
      concatBytes(Array(REPETITION_COUNT).fill(sequence)),
      hash.subarray(BLOCK_BYTES, 2 * BLOCK_BYTES),
    );
    // 256 is 1 modulo 3, so the bytes of the first block sum to the remainder of its value.
    const byteSum = ciphertext.subarray(0, BLOCK_BYTES).reduce((sum, byte) => sum + byte);
    hash = await computeDigest(ROUND_DIGESTS[byteSum % ROUND_DIGESTS.length], ciphertext);
    const lastByte = ciphertext[ciphertext.length - 1];
    if (roundCount >= MIN_ROUND_COUNT && lastByte <= roundCount - 32) {
      return hash.subarray(0, KEY_BYTES);
    }
  }
}

/** Algorithm 10: the permissions as 64 bits, "T" for encrypted metadata, "adb", 4 random bytes. */
function encryptPermissions(fileKey: Uint8Array): Promise<Uint8Array> {
  const block = getRandomBytes(BLOCK_BYTES);
  new DataView(block.buffer).setBigInt64(0, BigInt(PERMISSIONS), true);
  block.set(new TextEncoder().encode('Tadb'), 8);
  return encryptBlocks(fileKey, block);
}
