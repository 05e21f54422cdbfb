export const errors = {
  passwordRequired: {
    title: 'This PDF needs a password',
    message: 'Type the password to open it.',
  },
  invalidPassword: {
    title: 'Wrong password',
    message: 'That password is wrong. Check the capital letters and try again.',
  },
  emptyFile: {
    title: 'This file is empty',
    message: 'It has nothing in it. Download it again, or choose another.',
  },
  corruptFile: {
    title: 'This file is damaged',
    message: 'It may not have downloaded fully. Get it again, or choose another.',
  },
  missingFile: {
    title: 'This file can’t be found',
    message: 'It may have been moved or deleted. Choose it again.',
  },
  unsupportedType: {
    title: 'This is not a PDF or a photo',
    message: 'Choose a PDF, or a JPG, PNG, WebP or HEIC photo.',
  },
  imageRequired: {
    title: 'This tool needs a photo',
    message: 'This file is a PDF. Turn it into a photo first with PDF to JPG.',
  },
  pdfRequired: {
    title: 'This tool needs a PDF',
    message: 'This file is a photo. Turn it into a PDF first with Images to PDF.',
  },
  heicUnsupported: {
    title: 'This phone can’t open HEIC photos',
    message: 'Ask for the photo as a JPG, or take it again with this phone.',
  },
  inputTooLarge: {
    title: 'This file is too big',
    message: 'Choose a file of up to 100 MB.',
  },
  inputsTooLarge: {
    title: 'These PDFs are too big together',
    message: 'They can add up to 100 MB. Remove some, or compress them first.',
  },
  tooManyPages: {
    title: 'Too many pages',
    message: 'A PDF can have up to 1,000 pages here.',
  },
  tooManyPixels: {
    title: 'This photo is too large',
    message: 'Choose a photo of up to 200 megapixels.',
  },
  tooManyFiles: {
    title: 'Too many files',
    message: 'Choose up to 100 files at a time.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Free some space, then try again. Nothing was lost.',
  },
  cameraPermissionDenied: {
    title: 'Allow the camera',
    message:
      'Form Naap needs the camera to photograph you and your papers, and to read codes. Pictures stay on this phone. Allow Camera in settings.',
  },
  storagePermissionDenied: {
    title: 'Allow storage',
    message:
      'This phone needs the Storage permission to keep a camera photo or save to Downloads. Allow it in settings, then try again.',
  },
  cameraUnavailable: {
    title: 'The camera didn’t start',
    message: 'Close other apps that use it, or choose a photo from the gallery.',
  },
  restartRequired: {
    title: 'Form Naap needs a restart',
    message:
      'To use the camera or the gallery again, close Form Naap from your recent apps and open it. Until then, choose Document.',
  },
  scannerUnavailable: {
    title: 'No scanner on this phone, so the camera is used',
    message: 'Take a photo with the camera instead.',
  },
  barcodeScannerUnavailable: {
    title: 'Codes can’t be read on this phone',
    message: 'Update Google Play services, then try again.',
  },
  ocrFailed: {
    title: 'The text couldn’t be read',
    message: 'Try again with a clear, well-lit photo.',
  },
  noAppForLink: {
    title: 'No app can open this link',
    message: 'Install a browser, then try again.',
  },
  engineTimeout: {
    title: 'This is taking too long',
    message: 'The work was stopped. Try again, or use a file with fewer pages.',
  },
  engineCrashed: {
    title: 'The work stopped midway',
    message: 'The phone may be low on memory. Close other apps and try again.',
  },
  webViewOutdated: {
    title: 'One update is needed',
    message: 'To work with PDFs, update Android System WebView from the Play Store.',
  },
  cancelled: {
    title: 'Cancelled',
    message: 'Nothing was changed.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Your files are safe. Please try again.',
  },
};
