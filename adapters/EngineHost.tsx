import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { EngineHostProps } from '@/services/engineHost';

// react-native-webview opens a URL outside this list in the browser instead of refusing it, so
// every URL passes here and onShouldStartLoadWithRequest decides.
const ALL_ORIGINS = ['*'];

/** Copies the page from the APK's raw resources (from Metro in a debug build) to the cache. */
async function loadPageUri(): Promise<string | null> {
  const { name, type, hash, uri } = Asset.fromModule(require('@/assets/engine.html'));
  // The shared Asset remembers its copy, which Android deletes when storage runs low.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return localUri;
}

export function EngineHost({ ref, onMessage, onCrash }: EngineHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);
  const reportLoadFailure = useEffectEvent(onCrash);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  useEffect(() => {
    let isMounted = true;
    loadPageUri().then(setPageUri, () => isMounted && reportLoadFailure());
    return () => {
      isMounted = false;
    };
  }, []);

  if (pageUri === null) return null;
  return (
    <View style={styles.hidden} importantForAccessibility="no-hide-descendants">
      <WebView
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url === pageUri}
        allowFileAccess
        allowFileAccessFromFileURLs
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={() => onCrash()}
        onRenderProcessGone={() => onCrash()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView of size 0 × 0 may not run scripts.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
