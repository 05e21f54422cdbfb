import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen, userEvent } from '@testing-library/react-native';

import {
  addSignatureField,
  createPhotoPdf,
  createTextPdf,
  encryptSample,
} from '@/__tests__/engine/support/samplePdfs';
import { openScreen, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { isDocumentSigned, withDocument } from '@/engine/pdfium/document';
import { DOWNLOADS_DIRECTORY_NAME } from '@/operations/locations';

const getContext = setUpTestContext();
const PASSWORD = 'abcd';
const CONFIRM_LABEL = 'Make a copy without it';

async function createSignedPdf({ isLarge = false, isProtected = false } = {}) {
  const pdf = await (isLarge ? createPhotoPdf(1, { width: 600, height: 450 }) : createTextPdf());
  addSignatureField(pdf, { isSigned: true });
  return Buffer.from(await (isProtected ? encryptSample(pdf, PASSWORD) : pdf.save()));
}

/** Opens Compress with a limit of 30 KB, and files named 1.pdf, 2.pdf and so on. */
async function openWithFiles(...pdfs: Uint8Array[]) {
  const { services } = getContext();
  const files = await Promise.all(
    pdfs.map((bytes, index) => services.createPickedFile(bytes, `${index + 1}.pdf`)),
  );
  await renderApp(services);
  await openScreen('compress', { files, limit: { maxKB: 30 } });
}

async function enterPassword() {
  await userEvent.type(await screen.findByLabelText('Password'), PASSWORD);
  await pressButton('Open');
}

/** Resolves to the files in Downloads, in the order of their names. */
async function saveResults() {
  await pressButton(/^Save/);
  await screen.findByRole('button', { name: 'Done' });
  const { directoryPath } = getContext().services.downloads;
  const directory = path.join(directoryPath, DOWNLOADS_DIRECTORY_NAME);
  return readdirSync(directory)
    .sort()
    .map((name) => readFileSync(path.join(directory, name)));
}

/** Rejects for a file that needs a password. */
const isSigned = (bytes: Uint8Array) => withDocument(bytes, undefined, isDocumentSigned);

test('a signed PDF that fits is saved byte for byte, without a question', async () => {
  const pdf = await createSignedPdf();
  await openWithFiles(pdf);
  await pressButton('Run');
  expect(await saveResults()).toEqual([pdf]);
});

test('a signed PDF that does not fit loses its signature after a confirmation', async () => {
  await openWithFiles(await createSignedPdf({ isLarge: true }));
  await pressButton('Run');
  await pressButton(CONFIRM_LABEL);
  await screen.findByText('This copy has no digital signature.');
  const [result] = await saveResults();
  expect(await isSigned(result)).toBe(false);
});

test('a signed PDF is not compressed when the confirmation is cancelled', async () => {
  await openWithFiles(await createSignedPdf({ isLarge: true }));
  await pressButton('Run');
  await screen.findByText('This PDF is digitally signed');
  await pressButton('Cancel');
  expect(await screen.findByRole('button', { name: 'Run' })).toBeOnTheScreen();
});

test('a signed and protected PDF that fits can be kept byte for byte', async () => {
  const pdf = await createSignedPdf({ isProtected: true });
  await openWithFiles(pdf);
  await enterPassword();
  await pressButton('Run');
  await pressButton('Keep the original');
  expect(await saveResults()).toEqual([pdf]);
});

test('a signed and protected PDF that fits can be copied with neither', async () => {
  await openWithFiles(await createSignedPdf({ isProtected: true }));
  await enterPassword();
  await pressButton('Run');
  await pressButton('Make a copy with neither');
  const [result] = await saveResults();
  expect(await isSigned(result)).toBe(false);
});

test('a batch asks only about the signed PDF that does not fit, and keeps the other', async () => {
  const fittingPdf = await createSignedPdf();
  await openWithFiles(fittingPdf, await createSignedPdf({ isLarge: true }));
  await pressButton('Run');
  await screen.findByText(/^The new copy of 2\.pdf will/);
  await pressButton(CONFIRM_LABEL);
  const [keptResult, compressedResult] = await saveResults();
  expect(keptResult).toEqual(fittingPdf);
  expect(await isSigned(compressedResult)).toBe(false);
});

test('a batch asks before it removes the signature of a protected PDF that fits', async () => {
  await openWithFiles(await createSignedPdf(), await createSignedPdf({ isProtected: true }));
  await pressButton('Run');
  await screen.findByText('1 of 2 ready');
  await pressButton('Open');
  await enterPassword();
  await pressButton(CONFIRM_LABEL);
  await screen.findByText('2 of 2 ready');
  const [, result] = await saveResults();
  expect(await isSigned(result)).toBe(false);
});
