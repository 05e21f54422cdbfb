import { StyleSheet, View } from 'react-native';

import { OVERLAYS, THEMES } from '@/constants/theme';

/** An oval for the head, crown to chin, at the 70 to 80% of the height that passport rules ask. */
export function FaceGuide() {
  return (
    <View style={styles.container}>
      <View style={styles.oval}>
        <View style={[styles.line, styles.shadow]} />
        <View style={[styles.line, styles.dashes]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  oval: { top: '7%', height: '76%', maxWidth: '90%', aspectRatio: 0.72 },
  line: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: '50%' },
  // Keeps the guide visible on a white wall.
  shadow: { borderColor: OVERLAYS.scrim, opacity: 0.5 },
  dashes: { borderColor: THEMES.light.colors.white, borderStyle: 'dashed' },
});
