import Share from 'react-native-share';

import { createSharingService } from '@/adapters/sharing';

jest.mock('react-native-share', () => ({
  __esModule: true,
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
  default: {
    // The user dismisses the sheet, which the library reports as an error by default.
    open: jest.fn(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
    }),
    shareSingle: jest.fn(),
    isPackageInstalled: jest.fn(),
  },
}));

const PDF = { uri: 'file:///cache/outbox/form%20%232.pdf', mime: 'application/pdf' };
const JPEG = { uri: 'file:///cache/outbox/photo.jpg', mime: 'image/jpeg' };
const share = jest.mocked(Share);
const sharing = createSharingService();

function setInstalledPackages(...packageNames: string[]) {
  share.isPackageInstalled.mockImplementation(async (name) => ({
    isInstalled: packageNames.includes(name),
    message: '',
  }));
}

beforeEach(() => jest.clearAllMocks());

test('shareFiles sends one file as SEND with its MIME type', async () => {
  await sharing.shareFiles([PDF]);
  expect(share.open.mock.lastCall).toMatchObject([{ url: PDF.uri, type: PDF.mime }]);
});

test('shareFiles sends several files as SEND_MULTIPLE', async () => {
  await sharing.shareFiles([PDF, JPEG]);
  expect(share.open.mock.lastCall).toMatchObject([{ urls: [PDF.uri, JPEG.uri] }]);
});

test('shareFiles resolves when the sheet is dismissed', async () => {
  await expect(sharing.shareFiles([PDF])).resolves.toBeUndefined();
});

test('shareText sends the text as the message', async () => {
  await sharing.shareText('नमस्ते');
  expect(share.open.mock.lastCall).toMatchObject([{ message: 'नमस्ते' }]);
});

test('sendToWhatsApp prefers WhatsApp to WhatsApp Business', async () => {
  setInstalledPackages('com.whatsapp.w4b', 'com.whatsapp');
  await sharing.sendToWhatsApp([PDF]);
  expect(share.shareSingle.mock.calls).toEqual([
    [{ social: 'whatsapp', urls: [PDF.uri], type: PDF.mime }],
  ]);
});

test('sendToWhatsApp uses WhatsApp Business when only it is installed', async () => {
  setInstalledPackages('com.whatsapp.w4b');
  await sharing.sendToWhatsApp([PDF]);
  expect(share.shareSingle.mock.lastCall).toMatchObject([{ social: 'whatsappbusiness' }]);
});

test('sendToWhatsApp does not offer a JPG as an image', async () => {
  setInstalledPackages('com.whatsapp');
  await sharing.sendToWhatsApp([JPEG]);
  expect(share.shareSingle.mock.lastCall).toMatchObject([{ type: '*/*' }]);
});

test('sendToWhatsApp opens the share sheet when WhatsApp is absent', async () => {
  setInstalledPackages();
  await sharing.sendToWhatsApp([JPEG]);
  expect(share.shareSingle).not.toHaveBeenCalled();
  expect(share.open.mock.lastCall).toMatchObject([{ url: JPEG.uri }]);
});
