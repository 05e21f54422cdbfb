export const copyText = {
  read: 'Read the text',
  text: 'Text',
  checkText: 'Check names and numbers before you use them. Tap the text to correct it.',
  noText: 'No text found',
  chooseAnother: 'Choose another file',
};
