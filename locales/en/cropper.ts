export const cropper = {};
