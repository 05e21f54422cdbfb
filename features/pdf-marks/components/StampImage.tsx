import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent, as the engine fills the stamp's rectangle. */
export function StampImage({ uri }: { uri: string }) {
  return (
    <Image source={{ uri }} contentFit="fill" cachePolicy="none" style={StyleSheet.absoluteFill} />
  );
}
