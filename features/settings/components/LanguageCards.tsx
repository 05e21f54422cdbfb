import { useTranslation } from 'react-i18next';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Language } from '@/domain/records';
import { createThemedStyles } from '@/hooks/useTheme';

import { LANGUAGES } from '../languages';

export function LanguageCards({
  value,
  onChange,
}: {
  value: Language;
  onChange(language: Language): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map(({ value: language, label }) => {
        const isSelected = language === value;
        return (
          <PressableCard
            key={language}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(language)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'secondaryText'}
            />
            <Text variant="title" color={isSelected ? 'primary' : 'text'} style={styles.label}>
              {label}
            </Text>
          </PressableCard>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 2,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
