import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderCard } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { getInitial } from '@/domain/profileNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { createThemedStyles } from '@/hooks/useTheme';

export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { activeProfile, getProfileName } = useProfiles();
  const profileName = getProfileName(activeProfile);
  return (
    <HeaderCard>
      <Row gap="sm">
        <Text
          variant="wordmark"
          color="white"
          role="heading"
          maxFontSizeMultiplier={1.2}
          style={styles.wordmark}
        >
          {t('common.appName')}
        </Text>
        <SpringPressable
          aria-label={t('home.profileChip', { name: profileName })}
          onPress={() => navigation.navigate('profiles')}
          style={styles.chip}
        >
          <View style={styles.avatar}>
            <Text variant="label" color="selected" maxFontSizeMultiplier={1}>
              {getInitial(profileName)}
            </Text>
          </View>
          <Text variant="row" color="white" numberOfLines={1} style={styles.shrink}>
            {profileName}
          </Text>
          <Icon name="chevron-down" size={18} color="white" />
        </SpringPressable>
        <IconButton
          icon="cog-outline"
          label={t('home.settings')}
          overlay="onGradient"
          onPress={() => navigation.navigate('settings')}
        />
      </Row>
      <Row gap="xs" style={styles.promise}>
        <Icon name="shield-check-outline" size={18} color="white" />
        <Text variant="caption" color="white" style={styles.shrink}>
          {t('home.privacyPromise')}
        </Text>
      </Row>
    </HeaderCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wordmark: { flexGrow: 1, flexShrink: 0, paddingLeft: 6 },
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: OVERLAYS.onGradient,
  },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.white,
  },
  shrink: { flexShrink: 1 },
  promise: { marginTop: SPACING.xs, marginBottom: 2, paddingLeft: 6 },
}));
