import { PDFName, PDFString } from 'pdf-lib';

import {
  addAnnotation,
  addDigitalSignature,
  createLabelledPdf,
} from '../../support/pdfTools/fixtures';
import { dumpObjects, readPdf } from '../../support/pdfTools/readPdf';
import { setUpPdfJobs } from '../../support/pdfTools/setUpPdfJobs';

const { engine, lock, readOutput, writeBytes, writeInput } = setUpPdfJobs();

const URL = 'https://example.org/SECRET';

async function writeSample() {
  const pdf = await createLabelledPdf('A', 1);
  const { context } = pdf;
  context.trailerInfo.Info = context.register(context.obj({ Title: PDFString.of('SECRET title') }));
  addAnnotation(
    pdf.getPage(0),
    context.obj({ Subtype: 'Link', A: { S: 'URI', URI: PDFString.of(URL) } }),
  );
  const stream = context.stream('SECRET data', { Note: [PDFString.of('SECRET note')] });
  pdf.catalog.set(PDFName.of('Metadata'), context.register(stream));
  return writeInput(pdf);
}

function unlockBytes(bytes: Uint8Array, password?: string) {
  const input = { uri: writeBytes(bytes), password };
  return readOutput((outputUri) => engine.run('unlockPdf', { input, outputUri }));
}

const toText = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

describe('lockPdf', () => {
  it('uses AES-256', async () => {
    expect(toText(await lock(await writeSample(), 'abcd'))).toMatch(/\/R 6\n[^]*\/CFM \/AESV3/);
  });

  it.each([undefined, 'abce'])('does not open with password %s', async (password) => {
    const locked = await lock(await writeSample(), 'abcd');
    await expect(readPdf(locked, password)).rejects.toMatchObject({ name: 'PasswordException' });
  });

  it.each(['abcd', 'पासवर्ड१२', 'pässwörd', 'கடவுச்சொல்', ' a b ', '🔑🔑🔑🔑', 'x'.repeat(127)])(
    'opens in pdf.js with the password %s',
    async (password) => {
      const locked = await lock(await writeSample(), password);
      expect(await readPdf(locked, password)).toMatchObject({
        texts: ['A 1'],
        title: 'SECRET title',
        pages: [{ links: [URL] }],
      });
    },
  );

  it('opens with the typed and the normalized form of a password', async () => {
    const typed = 'ल\u095cका';
    const locked = await lock(await writeSample(), typed);
    for (const password of [typed, typed.normalize('NFKC')]) {
      expect((await readPdf(locked, password)).texts).toEqual(['A 1']);
    }
  });

  it('leaves no readable string or stream', async () => {
    expect(toText(await lock(await writeSample(), 'abcd'))).not.toMatch(/SECRET|534543524554/i);
  });

  it('takes the file key from the secure random source', async () => {
    const getRandomValues = jest.spyOn(crypto, 'getRandomValues');
    const importKey = jest.spyOn(crypto.subtle, 'importKey');
    await lock(await writeSample(), 'abcd');
    const fileKey = importKey.mock.calls[0][1];
    expect(fileKey).toHaveLength(32);
    expect(getRandomValues).toHaveReturnedWith(fileKey);
    jest.restoreAllMocks();
  });

  it('replaces the password of a locked PDF', async () => {
    const input = { uri: writeBytes(await lock(await writeSample(), 'abcd')), password: 'abcd' };
    const relocked = await lock(input, 'wxyz');
    expect((await readPdf(relocked, 'wxyz')).texts).toEqual(['A 1']);
    await expect(readPdf(relocked, 'abcd')).rejects.toMatchObject({ name: 'PasswordException' });
  });

  it('leaves no digital signature', async () => {
    const pdf = await createLabelledPdf('A', 1);
    addDigitalSignature(pdf);
    const input = { uri: writeBytes(await lock(await writeInput(pdf), 'abcd')), password: 'abcd' };
    expect((await engine.run('inspectPdf', { input })).isSigned).toBe(false);
  });
});

describe('unlockPdf', () => {
  it('writes a file that opens without a password', async () => {
    const unlocked = await unlockBytes(await lock(await writeSample(), 'पासवर्ड'), 'पासवर्ड');
    expect(await readPdf(unlocked)).toMatchObject({ texts: ['A 1'], title: 'SECRET title' });
  });

  it('restores the strings of a stream dictionary', async () => {
    const unlocked = await unlockBytes(await lock(await writeSample(), 'abcd'), 'abcd');
    expect(await dumpObjects(unlocked)).toMatch(/SECRET note|534543524554206E6F7465/i);
  });

  it('leaves no password hash', async () => {
    const unlocked = await unlockBytes(await lock(await writeSample(), 'abcd'), 'abcd');
    expect(await dumpObjects(unlocked)).not.toMatch(/\/UE|\/OE/);
  });

  it.each([
    ['abce', 'invalidPassword'],
    [undefined, 'passwordRequired'],
  ])('rejects the password %s with %s', async (password, code) => {
    const locked = await lock(await writeSample(), 'abcd');
    await expect(unlockBytes(locked, password)).rejects.toMatchObject({ code });
  });
});
