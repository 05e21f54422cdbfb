import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appConfig from '@/app.json';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';

import { AdsGroup } from '../components/AdsGroup';
import { AppearanceGroup } from '../components/AppearanceGroup';
import { Logo } from '../components/Logo';
import { RowGroup } from '../components/RowGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { system } = useServices();
  const { activeProfile, getProfileName } = useProfiles();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <RowGroup>
        <ListRow
          hasChevron
          title={t('settings.profiles')}
          subtitle={t('settings.activeProfile', { name: getProfileName(activeProfile) })}
          leading={<Icon name="account-multiple-outline" color="primary" />}
          onPress={() => navigation.navigate('profiles')}
        />
      </RowGroup>
      <AppearanceGroup />
      <AdsGroup />
      <RowGroup title={t('settings.about')}>
        <ListRow
          hasChevron
          title={t('settings.sources.title')}
          subtitle={t('common.checkRules')}
          leading={<Icon name="web" color="primary" />}
          onPress={() => navigation.navigate('officialSources')}
        />
        <ListRow
          hasChevron
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
          leading={<Icon name="shield-check-outline" color="primary" />}
          onPress={() => navigation.navigate('privacy')}
        />
        <ListRow
          role="link"
          title={t('settings.rate.title')}
          subtitle={t('settings.rate.subtitle')}
          leading={<Icon name="star-outline" color="primary" />}
          accessory={<Icon name="open-in-new" size={20} color="secondaryText" />}
          onPress={() => system.openStorePage('app').catch(showErrorSnackbar)}
        />
      </RowGroup>
      <Notice
        tone="primary"
        title={t('settings.disclaimer.title')}
        message={t('settings.disclaimer.message')}
      />
      <Column gap="sm" style={styles.version}>
        <Logo size={40} />
        <Text variant="caption" color="secondaryText">
          {t('common.appName')} {appConfig.expo.version}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { alignItems: 'center', paddingTop: SPACING.md } });
