import { useTranslation } from 'react-i18next';

import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { settingsSchema } from '@/domain/records';
import { updateSettings, useSettingsStore } from '@/stores/settings';

import { LANGUAGES } from '../languages';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';

export function AppearanceGroup() {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const themes = settingsSchema.shape.theme.options.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  return (
    <RowGroup>
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        choices={LANGUAGES}
        value={settings.language}
        onChange={(language) => updateSettings({ language }).catch(showErrorSnackbar)}
      />
      <ChoiceRow
        icon="palette-outline"
        label={t('settings.theme')}
        choices={themes}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme }).catch(showErrorSnackbar)}
      />
    </RowGroup>
  );
}
