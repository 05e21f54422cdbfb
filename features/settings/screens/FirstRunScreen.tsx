import { changeLanguage } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { showError } from '@/components/ui/showError';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { getErrorCode } from '@/domain/errors';
import type { Language } from '@/domain/records';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { updateSettings, useSettingsStore } from '@/stores/settings';

import { FactRow } from '../components/FactRow';
import { LanguageCards } from '../components/LanguageCards';
import { Logo } from '../components/Logo';
import { RowGroup } from '../components/RowGroup';

/** Renders outside the navigator. The first write of the settings ends the first run. */
export function FirstRunScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const [language, setLanguage] = useState(useSettingsStore.getState().settings.language);

  function previewLanguage(nextLanguage: Language) {
    setLanguage(nextLanguage);
    void changeLanguage(nextLanguage);
  }

  function finishFirstRun() {
    updateSettings({ language }).catch((error: unknown) => showError(getErrorCode(error), system));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Gradient style={styles.hero}>
          <View style={styles.logoFrame}>
            <Logo size={64} />
          </View>
          <Text variant="meter" color="white" role="heading" centered style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="row" color="white" centered>
            {t('settings.firstRun.tagline')}
          </Text>
        </Gradient>
        <LanguageCards value={language} onChange={previewLanguage} />
        <RowGroup>
          <FactRow
            icon="shield-check-outline"
            tone="success"
            title={t('settings.privacy.onPhone.title')}
            message={t('settings.firstRun.noUpload')}
          />
          <FactRow
            icon="information-outline"
            title={t('settings.disclaimer.title')}
            message={t('settings.disclaimer.message')}
          />
        </RowGroup>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('settings.firstRun.start')}
          trailingIcon="arrow-right"
          onPress={finishFirstRun}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.sheet,
  },
  logoFrame: { padding: SPACING.xs, borderRadius: RADII.sheet, backgroundColor: colors.white },
  name: { marginTop: SPACING.sm },
  footer: { padding: SPACING.lg },
}));
