export const kits = {};
