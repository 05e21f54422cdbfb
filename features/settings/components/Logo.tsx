import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('@/assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
