import type { ImageSource } from '@/domain/files';
import type { Rect, Rotation, Size } from '@/domain/geometry';

/** Applied in this order. `crop` is in pixels of the rotated image. */
export interface ImageTransform {
  rotation?: Rotation;
  crop?: Rect;
  resize?: Size;
}

/** A bitmap in native memory. The caller must release it. */
export interface DecodedImage extends Size {
  transform(transform: ImageTransform): Promise<DecodedImage>;
  /** Writes a baseline JPEG without EXIF to a temporary file that the caller moves or removes. */
  encodeJpeg(quality: number): Promise<string>;
  release(): void;
}

export interface ImageService {
  /** Decodes upright, with white behind transparency, within `bounds`. Never enlarges. */
  decode(source: Pick<ImageSource, 'uri' | 'format'>, bounds: Size): Promise<DecodedImage>;
}
