import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAdFreeMinutes } from '@/hooks/useAdFreeMinutes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { AdBanner, AdService } from '@/services/ads';

const LABEL_HEIGHT = 32;
/** Anchored banners on phones are 50 to 60 dp high. */
const MIN_BANNER_HEIGHT = 60;

/** One labelled banner. Place it after the last control of a scrolling screen. */
export function AdSlot() {
  const { ads } = useServices();
  const adFreeMinutes = useAdFreeMinutes();
  return ads && adFreeMinutes === 0 ? <BannerArea ads={ads} /> : null;
}

/** Loads a banner on each connection. A failed load leaves the previous banner, or none. */
function useBanner(ads: AdService, isOnline: boolean): AdBanner | undefined {
  const [banner, setBanner] = useState<AdBanner>();
  useEffect(() => {
    if (isOnline) ads.loadBanner().then(setBanner, () => undefined);
  }, [ads, isOnline]);
  return banner;
}

/** Keeps its height while it is blank, so that a late banner or a lost connection moves nothing. */
function BannerArea({ ads }: { ads: AdService }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const banner = useBanner(ads, isOnline);
  return (
    <View style={{ height: LABEL_HEIGHT + Math.max(MIN_BANNER_HEIGHT, banner?.height ?? 0) }}>
      {isOnline && banner && (
        <View testID="ad-slot">
          <View style={styles.label}>
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
              {t('ads.label')}
            </Text>
          </View>
          <View style={[styles.frame, { height: banner.height }]}>
            <banner.View />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { height: LABEL_HEIGHT, justifyContent: 'flex-end', paddingBottom: SPACING.xs },
  frame: {
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
