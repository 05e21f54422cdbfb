import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { RecordThumbnail, Thumbnail } from '@/components/files/Thumbnail';
import { SUBJECT_ICONS } from '@/components/tool/describeRule';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { JPEG_MIME } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';
import type { SlotState } from '@/domain/kitStatus';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { describeSlotRule } from '../describeKit';
import type { SlotActions } from '../hooks/useSlotActions';

/** The thumbnail and its gap. */
const TEXT_INDENT = 56;

interface SlotRowProps {
  state: SlotState;
  actions: SlotActions;
}

function StatusMark({ state }: { state: SlotState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  switch (state.status) {
    case 'checking':
      return <ActivityIndicator aria-label={t('kits.slot.checking')} color={colors.primary} />;
    case 'unreadable':
      return <Pill tone="error" icon="alert-circle-outline" label={t('kits.slot.unreadable')} />;
    case 'ready': {
      const size = formatSize(state.facts.sizeBytes, state.slot.rule.limit.maxKB);
      return (
        <View role="img" aria-label={t('kits.slot.ready', { size })}>
          <Pill tone="success" icon="check" label={size} />
        </View>
      );
    }
    default:
      return null;
  }
}

export function SlotRow({ state, actions }: SlotRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, rule } = state.slot;
  const problems = state.status === 'refused' ? state.problems : [];
  const reasons = problems.map((problem) => t(`kits.problems.${problem}.short`));
  const icon = rule.mime === JPEG_MIME ? SUBJECT_ICONS[rule.subject] : 'file-document-outline';

  const addButton = state.status === 'empty' && (
    <SpringPressable
      aria-label={t('kits.slot.addFor', { label })}
      onPress={() => actions.runAction('make', state)}
      style={styles.target}
    >
      <View style={styles.add}>
        <Text variant="label" color="primary">
          {t('kits.slot.add')}
        </Text>
      </View>
    </SpringPressable>
  );
  const fixButton = state.status === 'refused' && (
    <SpringPressable
      aria-label={`${reasons.join(', ')}. ${t('kits.slot.fixFor', { label })}`}
      onPress={() => actions.runAction('fix', state)}
      style={styles.target}
    >
      <Pill tone="warning" icon="auto-fix" label={t('kits.slot.fix')} />
    </SpringPressable>
  );
  return (
    <View>
      <ListRow
        title={label}
        subtitle={describeSlotRule(t, rule)}
        leading={
          state.record ? (
            <RecordThumbnail record={state.record} />
          ) : (
            <Thumbnail icon={icon} style={styles.placeholder} />
          )
        }
        accessory={<StatusMark state={state} />}
        trailing={addButton || fixButton}
        onPress={() => actions.showActions(state)}
      />
      {reasons.length > 0 && (
        <Text variant="tag" color="warning" style={styles.reasons}>
          {reasons.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  add: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
  placeholder: {
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: colors.card,
  },
  reasons: { marginLeft: TEXT_INDENT, marginTop: -SPACING.sm, marginBottom: SPACING.sm },
}));
