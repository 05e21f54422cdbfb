export const pdfMarks = {};
