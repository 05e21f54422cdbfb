import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { resumePendingTool } from '@/app/startApp';
import { JPEG_MIME, PDF_MIME, type ResultFile } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';
import type { FileRecord } from '@/domain/records';
import { importSource } from '@/operations/importSource';
import { lockPdf } from '@/operations/pdf/editTools';
import { saveToLibrary } from '@/operations/saveResult';
import { formKits } from '@/stores/formKits';
import { savePendingTool } from '@/stores/pendingTool';
import { INITIAL_PROFILE } from '@/stores/profiles';
import { scanDrafts } from '@/stores/scanDrafts';

import { createPhotoJpeg } from '../../support/imageFixtures';
import { createKitWithSlots, SMALL_PHOTO_RULE } from '../../support/kitFixtures';
import { readLibrary, savePhoto, setUpLibrary } from '../../support/libraryFixtures';
import { addDigitalSignature, createLabelledPdf } from '../../support/pdfTools/fixtures';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';

const getContext = setUpLibrary();
const PDF_RULE: SlotRule = { mime: PDF_MIME, limit: { minKB: 10, maxKB: 100 }, fileName: 'marks' };
const getSlots = () => formKits.useStore.getState().records[0].slots;

async function openKit(slots: { rule?: SlotRule; record?: FileRecord }[]) {
  const kitId = await createKitWithSlots(slots);
  await renderApp(getContext().services);
  await openScreen('kit', { kitId });
}

async function createPdfFile({ isSigned = false } = {}) {
  const pdf = await createLabelledPdf('A', 1);
  if (isSigned) addDigitalSignature(pdf);
  return getContext().services.createPickedFile(await pdf.save(), 'Marks.pdf');
}

async function savePdf({ isSigned = false, password = '' }) {
  const context = getContext();
  const source = await importSource(await createPdfFile({ isSigned }), context);
  if (source.kind !== 'pdf') throw new Error(`source.kind is ${source.kind}`);
  const result: ResultFile = password
    ? await lockPdf(source, password, context)
    : { ...source, mime: PDF_MIME, pageCount: 1, notices: [] };
  return saveToLibrary(result, { profile: INITIAL_PROFILE, sourceTool: 'lock' }, context);
}

test('Fix converts a file without a question, and keeps the original', async () => {
  await openKit([{ rule: PDF_RULE, record: await savePhoto(getContext(), 'Me.jpg') }]);
  await pressButton('Wrong type, Too small. Fix Upload');
  await screen.findByText('Ready to upload');
  expect(await readLibrary()).toMatchObject([{ name: 'marks.pdf' }, { name: 'Me.jpg' }]);
});

test('Fix asks for the password of a locked PDF', async () => {
  await openKit([{ rule: PDF_RULE, record: await savePdf({ password: 'abcd' }) }]);
  await pressButton(/^Has a password/);
  await userEvent.type(await screen.findByLabelText('Password'), 'abcd');
  await pressButton('Open');
  expect(await screen.findByText('Ready to upload')).toBeVisible();
});

test('Fix leaves a signed PDF in its slot without consent', async () => {
  const record = await savePdf({ isSigned: true });
  await openKit([{ rule: PDF_RULE, record }]);
  await pressButton(/Fix Upload/);
  await screen.findByText('This PDF is digitally signed');
  await pressButton('Cancel');
  await screen.findByText('0 of 1 file ready');
  expect(getSlots()[0].fileId).toBe(record.id);
});

test('Fix asks for a crop when the shape differs', async () => {
  const size = { kind: 'exact', width: 100, height: 200 } as const;
  const rule = { ...SMALL_PHOTO_RULE, mime: JPEG_MIME, subject: 'portrait', size } as const;
  await openKit([{ rule, record: await savePhoto(getContext(), 'Me.jpg') }]);
  await pressButton(/Fix Upload/);
  await pressButton('Use this crop');
  await pressButton('Add to kit');
  expect(await screen.findByText('Ready to upload')).toBeVisible();
});

test('a result reaches its slot through "Use in a tool"', async () => {
  await openKit([{ rule: PDF_RULE }]);
  getContext().services.pickers.queueResult([await createPdfFile()]);
  await pressButton('Add Upload');
  await pressButton(/From Downloads/);
  await pressButton(/Use in a tool/);
  await pressButton(/Compress to KB/);
  await pressButton('Add to kit');
  expect(await screen.findByText('Ready to upload')).toBeVisible();
});

test('a camera photo reaches its slot, with the limit, after an activity restart', async () => {
  const { services } = getContext();
  const kitId = await createKitWithSlots([{ rule: PDF_RULE }]);
  await renderApp(services);
  const photo = await services.createPickedFile(await createPhotoJpeg());
  services.pickers.getPendingPhotos = async () => [photo];
  const kitSlot = { kitId, slotId: getSlots()[0].id };
  await savePendingTool({ toolId: 'scan', kitSlot, limit: PDF_RULE.limit });
  await act(() => resumePendingTool(services));
  await pressButton('Next');
  await pressButton('Add to kit');
  expect(await screen.findByText('Ready to upload')).toBeVisible();
});

test('a scan that fills a slot leaves no draft', async () => {
  const { services } = getContext();
  await openKit([{ rule: PDF_RULE }]);
  services.pickers.queueResult([await services.createPickedFile(await createPhotoJpeg())]);
  await pressButton('Add Upload');
  await pressButton(/Scanner/);
  await pressButton('Next');
  await pressButton('Add to kit');
  await screen.findByText('Ready to upload');
  await waitFor(async () => expect(await scanDrafts.listIds()).toEqual([]));
});

test('an edited rule is checked at once', async () => {
  await openKit([{ record: await savePhoto(getContext(), 'Me.jpg') }]);
  await pressButton(/JPG · Under 20 KB/);
  await pressButton(/Edit the rule/);
  await userEvent.type(await screen.findByLabelText('DPI'), '200');
  await pressButton('Save');
  expect(await screen.findByText('Wrong DPI')).toBeVisible();
});

test('Undo returns a removed slot to its position', async () => {
  await openKit([{ rule: PDF_RULE }, {}]);
  const slots = getSlots();
  await pressButton(/PDF · 10–100 KB/);
  await pressButton(/My form doesn’t need this/);
  await pressButton('Undo');
  await screen.findByText('0 of 2 files ready');
  expect(getSlots()).toEqual(slots);
});
