import { randomBytes } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';
import type { PDFDocument } from 'pdf-lib';

import { addDigitalSignature, createLabelledPdf } from '@/__tests__/support/pdfTools/fixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import type { SizeLimit } from '@/domain/compressGoal';
import type { ToolId } from '@/domain/records';

const getContext = setUpTestContext();

async function openTool(toolId: ToolId, pdfs: PDFDocument[], limit?: SizeLimit) {
  const { services } = getContext();
  const files = await Promise.all(
    pdfs.map(async (pdf, index) => services.createPickedFile(await pdf.save(), `${index + 1}.pdf`)),
  );
  await renderApp(services);
  await openScreen(toolId, { files, limit });
  await screen.findByRole('button', { name: /^(Run|Choose another PDF)$/ });
}

async function openToolWithPages(toolId: ToolId, pageCount: number, limit?: SizeLimit) {
  await openTool(toolId, [await createLabelledPdf('A', pageCount)], limit);
}

async function typeText(label: string, text: string) {
  await userEvent.type(screen.getByLabelText(label), text);
}

const getRunButton = () => screen.getByRole('button', { name: 'Run' });

test.each(['merge', 'split', 'organize', 'pdfToJpg'] as const)(
  '%s asks before it removes a digital signature',
  async (toolId) => {
    const signed = await createLabelledPdf('A', 2);
    addDigitalSignature(signed);
    await openTool(toolId, toolId === 'merge' ? [signed, signed] : [signed], { maxKB: 100 });
    await pressButton('Run');
    expect(await screen.findByText('This PDF is digitally signed')).toBeOnTheScreen();
  },
);

test('a result warns that it is over the limit of an earlier tool in its chain', async () => {
  const pdf = await createLabelledPdf('A', 1);
  await pdf.attach(new Uint8Array(randomBytes(10_000)), 'incompressible.bin');
  await openTool('compress', [pdf], { maxKB: 5 });
  await pressButton('Run');
  await pressButton('Use in a tool');
  await pressButton('Lock');
  await screen.findByLabelText('New password');
  await typeText('New password', 'abcd');
  await typeText('Type it again', 'abcd');
  await pressButton('Run');
  expect(await screen.findByText(/over your earlier limit of 5 KB/)).toBeOnTheScreen();
});

describe('MergeScreen', () => {
  it('disables Run with one file', async () => {
    await openToolWithPages('merge', 2);
    expect(getRunButton()).toBeDisabled();
  });

  it('asks before Back discards the chosen files', async () => {
    const pdf = await createLabelledPdf('A', 1);
    await openTool('merge', [pdf, pdf]);
    await pressBack();
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('SplitScreen', () => {
  it.each([
    ['1-2, 9', '“9” is not in this PDF. It has pages 1 to 4.'],
    ['3-1', '“3-1” runs backwards. Put the smaller number first.'],
    ['1, x', '“x” is not a page or a range. Type it like 1-3, 5.'],
    [' ', 'Type the pages you need, like 1-3, 5.'],
  ])('names the bad range in "%s"', async (text, message) => {
    await openToolWithPages('split', 4);
    await typeText('Pages (1–4)', text);
    await pressButton('Run');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('starts in the By size mode when the route has a limit', async () => {
    await openToolWithPages('split', 4, { maxKB: 50 });
    expect(screen.getByRole('radio', { name: 'By size' })).toBeChecked();
  });

  it('saves each part once when a cancelled Save is resumed', async () => {
    await openToolWithPages('split', 3);
    await userEvent.press(screen.getByRole('radio', { name: 'Every page' }));
    await pressButton('Run');
    const { downloads } = getContext().services;
    let finishFirstSave = () => {};
    const firstSave = new Promise<void>((resolve) => (finishFirstSave = resolve));
    const save = jest.spyOn(downloads, 'save').mockReturnValueOnce(firstSave);
    await pressButton('Save all 3');
    await pressButton('Cancel');
    finishFirstSave();
    await screen.findByRole('button', { name: 'Save all 3' });
    expect(screen.getByText('1 of 3 saved')).toBeOnTheScreen();
    await pressButton('Save all 3');
    await screen.findByRole('button', { name: 'Done' });
    expect(save).toHaveBeenCalledTimes(3);
  });

  it('says that a PDF of one page cannot be split', async () => {
    await openToolWithPages('split', 1);
    expect(screen.getByText('This PDF has only one page')).toBeOnTheScreen();
  });
});

describe('OrganizeScreen', () => {
  it('disables Run until a page is selected for extraction', async () => {
    await openToolWithPages('organize', 2);
    await userEvent.press(screen.getByRole('radio', { name: 'Extract pages' }));
    expect(getRunButton()).toBeDisabled();
  });

  it('asks before Back discards an edit', async () => {
    await openToolWithPages('organize', 2);
    await pressButton('Rotate all');
    await pressBack();
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the limit sheet open when the typed limit is invalid', async () => {
    await openToolWithPages('organize', 2, { maxKB: 50 });
    await pressButton(/Size limit/);
    await typeText('Or type a limit', '4');
    await pressButton('Done');
    expect(await screen.findByText('The limit must be at least 5 KB.')).toBeOnTheScreen();
  });
});

test.each([
  ['abc', 'abc', 'Use at least 4 characters.'],
  ['abcd', 'abce', 'The two passwords don’t match.'],
])('LockScreen rejects "%s" confirmed as "%s"', async (password, confirmation, message) => {
  await openToolWithPages('lock', 1);
  await typeText('New password', password);
  await typeText('Type it again', confirmation);
  await pressButton('Run');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('UnlockScreen says that a PDF has no password', async () => {
  await openToolWithPages('unlock', 1);
  expect(screen.getByText('This PDF has no password')).toBeOnTheScreen();
});
