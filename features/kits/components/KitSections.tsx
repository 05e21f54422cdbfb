import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/FileRow';
import { Card, PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ROW_PRESSED_SCALE } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { KitTemplate } from '@/constants/kitTemplates';
import { SPACING } from '@/constants/theme';
import type { KitStatus } from '@/domain/kitStatus';
import type { FileRecord } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';

import { describeCheckDate, describeProgress } from '../describeKit';
import { useOfficialSite } from '../hooks/useOfficialSite';
import { ProgressRing } from './ProgressRing';

export function SummaryCard({ status, template }: { status: KitStatus; template?: KitTemplate }) {
  const { t } = useTranslation();
  const livePhoto = template?.livePhoto && t(`kits.livePhoto.${template.livePhoto}`);
  const hint = status.slotStates.length === 0 ? t('kits.progress.noSlotsHint') : livePhoto;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing status={status} />
        <Column fill aria-live="polite">
          <Text variant="title">{describeProgress(t, status)}</Text>
          {hint && <Text color="secondaryText">{hint}</Text>}
        </Column>
      </Row>
    </Card>
  );
}

export function RulesCard({ template }: { template: KitTemplate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const site = useOfficialSite(template.id);
  const tip = template.tip && t(`kits.tips.${template.tip}`);
  return (
    <PressableCard
      role="link"
      pressedScale={ROW_PRESSED_SCALE}
      onPress={site.open}
      style={styles.rules}
    >
      <Row>
        <Icon name="information-outline" size={24} color="primary" />
        <Column fill>
          <Text variant="row">{t('kits.rulesChange')}</Text>
          <Text variant="caption">
            {[describeCheckDate(t, template), tip].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="tag" color="primary">
            {site.label}
          </Text>
        </Column>
      </Row>
    </PressableCard>
  );
}

export function NoteCard({ note, onEdit }: { note: string; onEdit(): void }) {
  const { t } = useTranslation();
  return (
    <PressableCard pressedScale={ROW_PRESSED_SCALE} onPress={onEdit}>
      <Row>
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {t('kits.note')}
          </Text>
          <Text color={note ? 'text' : 'secondaryText'}>{note || t('kits.notePlaceholder')}</Text>
        </Column>
        <Icon name="pencil-outline" size={20} color="secondaryText" />
      </Row>
    </PressableCard>
  );
}

interface AttachmentsCardProps {
  records: FileRecord[];
  onDetach(fileId: string): void;
}

export function AttachmentsCard({ records, onDetach }: AttachmentsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card isList title={t('kits.attachments')} style={styles.attachments}>
      {records.map((record) => (
        <FileRow
          key={record.id}
          record={record}
          onPress={() => navigation.navigate('viewer', { fileId: record.id })}
          trailing={
            <IconButton
              icon="close"
              label={t('kits.detach', { name: record.name })}
              onPress={() => onDetach(record.id)}
              style={styles.detach}
            />
          }
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rules: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  attachments: { paddingTop: SPACING.md },
  detach: { marginRight: -SPACING.md },
}));
