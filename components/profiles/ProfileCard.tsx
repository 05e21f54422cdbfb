import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDownloadsPath } from '@/components/files/describeFile';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { getInitial } from '@/domain/profileNames';
import type { Profile } from '@/domain/records';
import { useProfiles } from '@/hooks/useProfiles';
import { createThemedStyles } from '@/hooks/useTheme';
import { getDownloadsDirectory } from '@/operations/saveResult';

interface ProfileCardProps {
  profile: Profile;
  isBusy?: boolean;
  onActivate(): void;
  onShowActions?(): void;
}

export function ProfileCard({ profile, isBusy, onActivate, onShowActions }: ProfileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeProfile, getProfileName } = useProfiles();
  const name = getProfileName(profile);
  const isActive = profile.id === activeProfile.id;
  return (
    <Card isList style={[onShowActions && styles.cardWithActions, isActive && styles.activeCard]}>
      <ListRow
        role="radio"
        aria-checked={isActive}
        title={name}
        subtitle={describeDownloadsPath(getDownloadsDirectory(profile))}
        leading={
          <View aria-hidden style={[styles.avatar, isActive && styles.activeAvatar]}>
            <Text variant="title" color={isActive ? 'white' : 'primary'} maxFontSizeMultiplier={1}>
              {getInitial(name)}
            </Text>
          </View>
        }
        accessory={isActive && <Icon name="check-circle" size={24} color="primary" />}
        trailing={
          onShowActions && (
            <IconButton
              isBusy={isBusy}
              icon="dots-vertical"
              label={t('library.optionsFor', { name })}
              onPress={onShowActions}
              style={styles.trailing}
            />
          )
        }
        onPress={onActivate}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cardWithActions: { paddingRight: 0 },
  activeCard: { borderColor: colors.primary },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryTint,
  },
  activeAvatar: { backgroundColor: colors.selected },
  trailing: { marginLeft: -SPACING.sm },
}));
