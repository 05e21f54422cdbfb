export const copyText = {};
