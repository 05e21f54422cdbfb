import type { DecodedImage } from '@/services/images';

/** Runs `action` on a decoded or transformed image, then releases the image. */
export async function withImage<Result>(
  pendingImage: Promise<DecodedImage>,
  action: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await action(image);
  } finally {
    image.release();
  }
}
