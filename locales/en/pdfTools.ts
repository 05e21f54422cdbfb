export const pdfTools = {};
