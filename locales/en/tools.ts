export const tools = {
  compress: {
    title: 'Compress to KB',
    subtitle: 'Fit a file under a form’s limit',
  },
  photo: {
    title: 'Photo & Signature',
    subtitle: 'Exact pixels and KB',
  },
  idCard: {
    title: 'ID Card',
    subtitle: 'Both sides on one page',
  },
  scan: {
    title: 'Scan',
    subtitle: 'Paper to PDF or JPG',
  },
  merge: {
    title: 'Merge',
    subtitle: 'Join files',
  },
  split: {
    title: 'Split',
    subtitle: 'Pages or ranges',
  },
  organize: {
    title: 'Organize',
    subtitle: 'Order and rotate',
  },
  pageNumbers: {
    title: 'Page numbers',
    subtitle: 'Number pages',
  },
  imagesToPdf: {
    title: 'Images to PDF',
    subtitle: 'One page each',
  },
  pdfToJpg: {
    title: 'PDF to JPG',
    subtitle: 'Pages as photos',
  },
  sign: {
    title: 'Sign',
    subtitle: 'Draw and place',
  },
  watermark: {
    title: 'Watermark',
    subtitle: 'Add your text',
  },
  lock: {
    title: 'Lock',
    subtitle: 'Add password',
  },
  unlock: {
    title: 'Unlock',
    subtitle: 'Remove password',
  },
  qrReader: {
    title: 'QR Reader',
    subtitle: 'QR codes and barcodes',
  },
  copyText: {
    title: 'Copy Text',
    subtitle: 'From a photo or PDF',
  },
};
