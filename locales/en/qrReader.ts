export const qrReader = {
  hint: 'Point the camera at the code',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  pickPhoto: 'Read from a photo',
  scanAgain: 'Scan with the camera',
  found: 'Code found',
  format: 'Format: {{name}}',
  unknownFormat: 'Barcode',
  linkAdvice: 'This link goes to {{host}}. Open it only if you trust that site.',
  notFound: {
    title: 'No code found',
    message: 'Use a sharp photo that shows the whole code, or scan it with the camera.',
  },
};
