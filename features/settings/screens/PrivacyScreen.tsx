import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';

import { FactRow } from '../components/FactRow';
import { RowGroup } from '../components/RowGroup';

const FACT_ICONS = {
  onPhone: 'shield-check-outline',
  secrets: 'key-outline',
  photos: 'map-marker-off-outline',
  permissions: 'camera-outline',
  storage: 'folder-outline',
  ads: 'bullhorn-outline',
  noInternet: 'web-off',
} as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { ads } = useServices();
  const facts = [
    'onPhone',
    ads ? 'ads' : 'noInternet',
    'secrets',
    'photos',
    'permissions',
    'storage',
  ] as const;
  return (
    <Screen
      header={
        <Header title={t('settings.privacy.title')} subtitle={t('settings.privacy.subtitle')} />
      }
    >
      <RowGroup>
        {facts.map((fact) => (
          <FactRow
            key={fact}
            icon={FACT_ICONS[fact]}
            title={t(`settings.privacy.${fact}.title`)}
            message={t(`settings.privacy.${fact}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
