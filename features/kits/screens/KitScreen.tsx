import { useTranslation } from 'react-i18next';

import { ProgressScreen } from '@/components/tool/JobScreens';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { findKitTemplate } from '@/constants/kitTemplates';
import type { FormKit } from '@/domain/kit';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';

import { ExportFooter } from '../components/ExportFooter';
import { AttachmentsCard, NoteCard, RulesCard, SummaryCard } from '../components/KitSections';
import { MissingKitScreen } from '../components/MissingKitScreen';
import { SlotRow } from '../components/SlotRow';
import { useKit, useKitStatus } from '../hooks/useKit';
import { useKitActions } from '../hooks/useKitActions';
import { useSlotActions } from '../hooks/useSlotActions';

function KitChecklist({ kit }: { kit: FormKit }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeProfile } = useProfiles();
  const status = useKitStatus(kit);
  const kitActions = useKitActions(kit, navigation.goBack);
  const slotActions = useSlotActions(kit);
  const { slotStates, attachments, exports } = status;
  const { fixJob } = slotActions;
  const template = findKitTemplate(kit.templateId);
  const subtitle = activeProfile.isDefault
    ? t('kits.kitSubtitle')
    : t('kits.kitSubtitleFor', { name: activeProfile.name });

  if (fixJob.state.status === 'running') {
    const header = <Header title={kit.title} subtitle={subtitle} />;
    return (
      <ProgressScreen header={header} progress={fixJob.state.progress} onCancel={fixJob.reset} />
    );
  }
  const hasSlots = slotStates.length > 0;
  const addSlotProps = {
    icon: 'plus',
    label: t('kits.addSlot'),
    onPress: () => navigation.navigate('kitSlot', { kitId: kit.id }),
  } as const;
  const optionsButton = (
    <IconButton
      icon="dots-vertical"
      overlay="onGradient"
      label={t('kits.options')}
      onPress={kitActions.showOptions}
    />
  );
  return (
    <Screen
      header={<Header title={kit.title} subtitle={subtitle} actions={optionsButton} />}
      footer={exports.length > 0 && <ExportFooter title={kit.title} exports={exports} />}
    >
      <SummaryCard status={status} template={template} />
      {hasSlots ? (
        <Card isList>
          {slotStates.map((state) => (
            <SlotRow key={state.slot.id} state={state} actions={slotActions} />
          ))}
        </Card>
      ) : (
        <Button {...addSlotProps} />
      )}
      {attachments.length > 0 && (
        <AttachmentsCard records={attachments} onDetach={kitActions.detach} />
      )}
      {template && <RulesCard template={template} />}
      <NoteCard note={kit.note} onEdit={kitActions.editNote} />
      <Row gap="sm">
        {hasSlots && <Button fill variant="secondary" {...addSlotProps} />}
        <Button
          fill
          variant="secondary"
          icon="paperclip"
          label={t('kits.attach')}
          onPress={kitActions.attach}
        />
      </Row>
      {!template && <Notice message={t('common.checkRules')} />}
    </Screen>
  );
}

export function KitScreen() {
  const kit = useKit(useRouteParams<'kit'>().kitId);
  return kit ? <KitChecklist kit={kit} /> : <MissingKitScreen />;
}
