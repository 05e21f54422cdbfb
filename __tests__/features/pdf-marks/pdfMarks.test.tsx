import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { addDigitalSignature, createLabelledPdf } from '@/__tests__/support/pdfTools/fixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import type { ToolId } from '@/domain/records';

const getContext = setUpTestContext();

const STROKE = [
  { x: 10, y: 10 },
  { x: 200, y: 60 },
];

async function openTool(toolId: ToolId, { isSigned = false } = {}) {
  const { services } = getContext();
  const pdf = await createLabelledPdf('A', 3);
  if (isSigned) addDigitalSignature(pdf);
  const file = await services.createPickedFile(await pdf.save(), 'form.pdf');
  await renderApp(services);
  await openScreen(toolId, { files: [file] });
  await screen.findByRole('button', { name: /^(Run|Done)$/ });
}

async function replaceText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Gestures do not run in Jest, so this calls the canvas's `onStroke`. */
async function drawStroke() {
  await fireEvent(screen.getByLabelText('Signature pad'), 'stroke', STROKE);
}

async function openPlaceStep(options?: { isSigned: boolean }) {
  await openTool('sign', options);
  await drawStroke();
  await pressButton('Done');
  await screen.findByText('Step 2 of 3 · Place');
}

/** Goes from the place step to the review, and back. */
async function readReviewedRect() {
  await pressButton('Place here');
  await fireEvent(screen.getByTestId('preview-area'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  const { left, width } = StyleSheet.flatten(screen.getByTestId('stamp').props.style);
  await pressBack();
  return { left, width };
}

test.each(['watermark', 'pageNumbers'] as const)(
  '%s asks before it removes a digital signature',
  async (toolId) => {
    await openTool(toolId, { isSigned: true });
    await pressButton('Run');
    expect(await screen.findByText('This PDF is digitally signed')).toBeOnTheScreen();
  },
);

describe('SignScreen', () => {
  it('disables Done while the pad is empty', async () => {
    await openTool('sign');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('asks before it removes a digital signature', async () => {
    await openPlaceStep({ isSigned: true });
    await pressButton('Place here');
    await pressButton('Run');
    expect(await screen.findByText('This PDF is digitally signed')).toBeOnTheScreen();
  });

  it('steps back to the drawing, and asks before it discards that', async () => {
    await openPlaceStep();
    await pressBack();
    expect(screen.getByText('Step 1 of 3 · Draw')).toBeOnTheScreen();
    await pressBack();
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('moves the signature with a button', async () => {
    await openPlaceStep();
    const initial = await readReviewedRect();
    await pressButton('Move left');
    expect((await readReviewedRect()).left).toBeLessThan(initial.left);
  });

  it('resizes the signature with a button', async () => {
    await openPlaceStep();
    const initial = await readReviewedRect();
    await pressButton('Make larger');
    expect((await readReviewedRect()).width).toBeGreaterThan(initial.width);
  });

  it('signs the page whose number is typed', async () => {
    await openPlaceStep();
    await pressButton('Page 1 of 3');
    await replaceText('Page number', '३');
    await pressButton('Open');
    await screen.findByText('Page 3 of 3');
    await pressButton('Place here');
    expect(screen.getByText('Now only on page 3')).toBeOnTheScreen();
  });

  it('rejects a page number past the last page', async () => {
    await openPlaceStep();
    await pressButton('Page 1 of 3');
    await replaceText('Page number', '4');
    await pressButton('Open');
    expect(await screen.findByText('Type a whole number from 1 to 3.')).toBeOnTheScreen();
  });
});

describe('WatermarkScreen', () => {
  it('rejects blank text', async () => {
    await openTool('watermark');
    await replaceText('Watermark text', '  ');
    await pressButton('Run');
    expect(screen.getByText('Type the text to put on every page.')).toBeOnTheScreen();
  });

  it('asks before Back discards typed text', async () => {
    await openTool('watermark');
    await replaceText('Watermark text', 'For KYC only');
    await pressBack();
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

test('PageNumbersScreen rejects a first number that is not an integer', async () => {
  await openTool('pageNumbers');
  await replaceText('First number', '1.5');
  await pressButton('Run');
  expect(screen.getByText('Type a whole number from 0 to 99999.')).toBeOnTheScreen();
});
