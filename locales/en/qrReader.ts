export const qrReader = {};
