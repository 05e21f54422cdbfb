import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ROW_PRESSED_SCALE } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { FormKit } from '@/domain/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { describeProgress } from '../describeKit';
import { useKitStatus } from '../hooks/useKit';
import { useKitActions } from '../hooks/useKitActions';
import { ProgressRing } from './ProgressRing';

export function KitCard({ kit }: { kit: FormKit }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useKitStatus(kit);
  const actions = useKitActions(kit);
  const nextState = status.slotStates.find((state) => state.status !== 'ready');
  const detail =
    kit.note || (nextState && t('kits.progress.next', { label: nextState.slot.label }));
  const isComplete = status.readyCount > 0 && !nextState;
  return (
    <View style={styles.container}>
      <PressableCard
        pressedScale={ROW_PRESSED_SCALE}
        onPress={() => navigation.navigate('kit', { kitId: kit.id })}
        style={styles.card}
      >
        <Row gap="lg">
          <ProgressRing status={status} />
          <Column fill>
            <Text variant="title" numberOfLines={2}>
              {kit.title}
            </Text>
            <Text variant="row" color={isComplete ? 'success' : 'secondaryText'}>
              {describeProgress(t, status)}
            </Text>
            {detail ? (
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
          </Column>
        </Row>
      </PressableCard>
      <IconButton
        icon="dots-vertical"
        label={t('library.optionsFor', { name: kit.title })}
        onPress={actions.showOptions}
        style={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  card: { paddingRight: MIN_TOUCH_SIZE },
  options: { position: 'absolute', right: SPACING.xs },
});
