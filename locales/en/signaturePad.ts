export const signaturePad = {
  label: 'Signature pad',
  placeholder: 'Sign here with your finger',
  undo: 'Undo',
  clear: 'Clear',
  ink: 'Ink',
  inks: { black: 'Black', blue: 'Blue' },
  pen: 'Pen',
  pens: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
};
