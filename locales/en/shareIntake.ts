export const shareIntake = {
  receiving: 'Getting the shared files…',
  origin: '{{size}} · from another app',
  skipped_one: '1 file is left out',
  skipped_other: '{{count}} files are left out',
  allRejected: 'These files can’t be opened',
  more: 'and {{number}} more',
  noFile: {
    title: 'No file was shared',
    message: 'Text and links can’t be opened here. Download the PDF or photo first, then share it.',
  },
};
