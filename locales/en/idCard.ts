export const idCard = {};
