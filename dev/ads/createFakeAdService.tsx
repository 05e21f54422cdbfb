import { StyleSheet, Text, View } from 'react-native';

import type { AdService } from '@/services/ads';

export const AD_MODES = ['completed', 'dismissed', 'slow', 'refuses'] as const;
export type AdMode = (typeof AD_MODES)[number];

const SLOW_DELAY_MS = 5000;
const BANNER_HEIGHT_DP = 56;

interface FakeAdOptions {
  getMode?: () => AdMode;
  isOnline?: () => boolean;
}

/** `slow` delays each call by 5 s and then completes; `refuses` rejects each call. */
export function createFakeAdService({
  getMode = () => 'completed',
  isOnline = () => true,
}: FakeAdOptions = {}): AdService {
  async function requestAd(): Promise<AdMode> {
    const mode = getMode();
    if (!isOnline()) throw new Error('ad request failed: the device is offline');
    if (mode === 'refuses') throw new Error('ad request failed: mode is "refuses"');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return mode;
  }

  return {
    isOnline: async () => isOnline(),
    async loadBanner() {
      await requestAd();
      return { height: BANNER_HEIGHT_DP, View: FakeBanner };
    },
    async showRewarded() {
      return (await requestAd()) === 'dismissed' ? 'dismissed' : 'completed';
    },
  };
}

function FakeBanner() {
  return (
    <View style={styles.banner} testID="fake-ad-banner">
      <View style={styles.logo} />
      <View style={styles.copy}>
        <Text style={styles.title} numberOfLines={1}>
          Sample advertisement
        </Text>
        <Text style={styles.subtitle} numberOfLines={1}>
          Shown in development builds only
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT_DP,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    backgroundColor: '#134E4A',
  },
  logo: { width: 32, height: 32, borderRadius: 16, borderWidth: 8, borderColor: '#5EEAD4' },
  copy: { flex: 1 },
  title: { color: '#FFFFFF', fontSize: 14, fontWeight: '600' },
  subtitle: { color: '#CCFBF1', fontSize: 12 },
});
