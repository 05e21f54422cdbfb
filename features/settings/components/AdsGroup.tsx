import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/theme';
import { useAdFreeMinutes } from '@/hooks/useAdFreeMinutes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { AdService } from '@/services/ads';

import { describeTimeLeft } from '../describeTimeLeft';
import { useRewardedVideo } from '../hooks/useRewardedVideo';
import { RowGroup } from './RowGroup';

function VideoOffer({ ads }: { ads: AdService }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending, watchVideo } = useRewardedVideo(ads);
  return (
    <Column style={styles.offer}>
      <ListRow
        title={t('ads.offer.title')}
        subtitle={t(isOnline ? 'ads.offer.message' : 'ads.outcome.offline')}
        leading={<Icon name={isOnline ? 'gift-outline' : 'wifi-off'} color="primary" />}
      />
      <Button
        variant="secondary"
        icon="play"
        label={t(isPending ? 'ads.offer.loading' : 'ads.offer.watch')}
        isBusy={isPending}
        disabled={!isOnline}
        onPress={watchVideo}
      />
    </Column>
  );
}

function AdStatus() {
  const { t } = useTranslation();
  const { ads } = useServices();
  const adFreeMinutes = useAdFreeMinutes();
  const checkIcon = <Icon name="check-circle-outline" color="success" />;
  if (!ads) {
    return (
      <ListRow title={t('ads.none.title')} subtitle={t('ads.none.message')} leading={checkIcon} />
    );
  }
  if (adFreeMinutes === 0) return <VideoOffer ads={ads} />;
  return (
    <ListRow
      title={t('ads.adFree.title')}
      leading={checkIcon}
      accessory={<Pill tone="success" label={describeTimeLeft(t, adFreeMinutes)} />}
    />
  );
}

export function AdsGroup() {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('ads.title')}>
      <AdStatus />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ offer: { paddingBottom: SPACING.md } });
