export const signaturePad = {};
