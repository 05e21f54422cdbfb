import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { ROW_PRESSED_SCALE, SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useProfiles } from '@/hooks/useProfiles';

import { ProfileCard } from './ProfileCard';
import { ProfileList } from './ProfileList';
import { useProfileSwitch } from './useProfileSwitch';

function ProfileSheet({ close }: { close(): void }) {
  const { t } = useTranslation();
  const { add, activate } = useProfileSwitch(() => close());
  return (
    <Sheet
      title={t('profiles.choose')}
      isScrollable={false}
      onDismiss={close}
      footer={<Button icon="account-plus-outline" label={t('profiles.add')} onPress={add} />}
    >
      <ProfileList
        renderProfile={(profile) => (
          <ProfileCard profile={profile} onActivate={() => activate(profile)} />
        )}
      />
    </Sheet>
  );
}

/** Names the active profile. A tap switches or adds one, and the work in hand stays open. */
export function SavingForRow() {
  const { t } = useTranslation();
  const { activeProfile, getProfileName } = useProfiles();
  return (
    <SpringPressable
      pressedScale={ROW_PRESSED_SCALE}
      onPress={() => showSheet((close) => <ProfileSheet close={close} />)}
      style={styles.row}
    >
      <Icon name="account-circle-outline" color="primary" />
      <Text variant="row" numberOfLines={1} style={styles.name}>
        {t('profiles.savingFor', { name: getProfileName(activeProfile) })}
      </Text>
      <Text variant="label" color="primary">
        {t('common.change')}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  name: { flex: 1 },
});
