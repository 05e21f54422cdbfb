export const pageGrid = {};
