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
import { isInkSubject } from '@/domain/photoRule';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getThumbnailUri } from '@/operations/locations';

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

function SlotThumbnail({ state: { slot, record } }: { state: SlotState }) {
  const styles = useStyles();
  const { files } = useServices();
  const subject = slot.rule.mime === JPEG_MIME ? slot.rule.subject : undefined;
  if (!record) {
    const icon = subject ? SUBJECT_ICONS[subject] : 'file-document-outline';
    return <Thumbnail icon={icon} style={styles.placeholder} />;
  }
  // A square crop would cut the ends off a signature.
  return subject && isInkSubject(subject) && record.mime === JPEG_MIME ? (
    <Thumbnail uri={getThumbnailUri(files, record)} contentFit="contain" style={styles.paper} />
  ) : (
    <RecordThumbnail record={record} />
  );
}

export function SlotRow({ state, actions }: SlotRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, rule } = state.slot;
  const problems = state.status === 'refused' ? state.problems : [];
  const reasons = problems.map((problem) => t(`kits.problems.${problem}.short`));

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
        leading={<SlotThumbnail state={state} />}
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
  paper: { backgroundColor: colors.white },
  reasons: { marginLeft: TEXT_INDENT, marginTop: -SPACING.sm, marginBottom: SPACING.sm },
}));
