import { Image } from 'expo-image';

import { rotateSize, type Rotation, type Size } from '@/domain/geometry';

interface RotatedImageProps {
  uri: string;
  rotation: Rotation;
  /** The size of the parent, which the image fills after its rotation. */
  size: Size;
}

export function RotatedImage({ uri, rotation, size }: RotatedImageProps) {
  const { width, height } = rotateSize(size, rotation);
  return (
    <Image
      source={{ uri }}
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    />
  );
}
