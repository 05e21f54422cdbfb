export const source = {
  chooseFile: 'Choose a file',
  chooseFiles: 'Choose files',
  camera: {
    title: 'Camera',
    subtitle: 'Take a photo now',
  },
  gallery: {
    title: 'Gallery',
    subtitle: 'A photo on this phone',
  },
  document: {
    title: 'Document',
    subtitle: 'From Downloads or other folders',
  },
  scanner: {
    title: 'Scanner',
    subtitle: 'Finds the edges of the paper',
  },
  library: {
    title: 'Library',
    subtitle: 'Files you saved in this app',
  },
  libraryEmpty: 'No saved file suits this tool yet',
  chooseAnother: 'Choose from somewhere else',
  useSelected_one: 'Use {{count}} file',
  useSelected_other: 'Use {{count}} files',
  start: {
    any: 'Start with a PDF or a photo',
    pdf: 'Start with a PDF',
    image: 'Start with a photo',
  },
  originalUnchanged: 'You get a new copy. Your original stays as it is.',
  passwordHint:
    'For an e-Aadhaar, type the first four letters of the name in capitals, then the birth year.',
  signed: {
    title: 'This PDF is digitally signed',
    message:
      'The new copy of {{name}} will not have a valid digital signature. Some forms check for it. Your original stays as it is.',
    confirm: 'Make a copy without it',
  },
};
