export const MAX_INPUT_BYTES = 100 * 1024 * 1024;
export const MAX_PAGE_COUNT = 1000;
export const MAX_PIXEL_COUNT = 200_000_000;
export const MAX_FILE_COUNT = 100;
