import { useTranslation } from 'react-i18next';

import { LimitFields } from '@/components/tool/LimitFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { confirmDiscard } from '@/components/ui/dialogs';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { FORMAT_LABELS, JPEG_MIME, PDF_MIME } from '@/domain/files';
import { MAX_PORTAL_STEM_LENGTH, MAX_SLOT_LABEL_LENGTH } from '@/domain/kit';
import { PHOTO_SUBJECTS } from '@/domain/photoRule';
import { suggestFileName } from '@/domain/slotDraft';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useBackStep } from '@/hooks/useBackStep';
import { insertSlot, updateSlot } from '@/operations/kits/editKit';
import { createId } from '@/services/createId';

import { PixelFields } from '../components/PixelFields';
import { useKit } from '../hooks/useKit';
import { useSlotForm } from '../hooks/useSlotForm';

const TYPE_CHOICES = ([JPEG_MIME, PDF_MIME] as const).map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));

/** Edits the label and the rule of a slot, or adds a slot when the route has no `slotId`. */
export function SlotScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kitId, slotId } = useRouteParams<'kitSlot'>();
  const slots = useKit(kitId)?.slots ?? [];
  const form = useSlotForm(
    slots.find(({ id }) => id === slotId),
    slots.filter(({ id }) => id !== slotId),
  );
  const { draft, errors, update } = form;
  const { busyAction, runExclusively } = useExclusiveAction<'save'>();
  const isJpeg = draft.mime === JPEG_MIME;

  useBackStep(async (close) => {
    if (!form.isEdited || (await confirmDiscard())) close();
  });

  async function saveSlot() {
    const values = navigation.isFocused() && form.submit();
    if (!values) return;
    if (slotId) await updateSlot({ kitId, slotId }, values);
    else await insertSlot(kitId, { id: createId(), ...values });
    navigation.popTo('kit', { kitId });
  }

  return (
    <Screen
      header={
        <Header
          title={t(slotId ? 'kits.slot.edit' : 'kits.addSlot')}
          subtitle={t('kits.editor.subtitle')}
        />
      }
      footer={
        <Button
          label={t('kits.save')}
          isBusy={!!busyAction}
          onPress={() => runExclusively('save', saveSlot)}
        />
      }
    >
      <Card>
        <TextField
          label={t('kits.editor.label')}
          placeholder={t('kits.editor.labelPlaceholder')}
          maxLength={MAX_SLOT_LABEL_LENGTH}
          value={draft.label}
          error={errors.label && t('kits.nameEmpty')}
          onChangeText={(label) => update({ label })}
        />
        <SegmentedControl
          label={t('kits.editor.type')}
          choices={TYPE_CHOICES}
          value={draft.mime}
          onChange={(mime) => update({ mime })}
        />
        {isJpeg && (
          <ChipGroup
            label={t('photo.custom.subject')}
            choices={PHOTO_SUBJECTS.map((value) => ({
              value,
              label: t(`photo.subjects.${value}`),
            }))}
            value={draft.subject}
            onChange={(subject) => update({ subject })}
          />
        )}
      </Card>
      <LimitFields form={form.limitForm} />
      {isJpeg && <PixelFields form={form} />}
      <Card>
        <TextField
          label={t('common.fileName')}
          hint={t('kits.editor.fileNameHint')}
          placeholder={suggestFileName(draft)}
          autoCapitalize="none"
          maxLength={MAX_PORTAL_STEM_LENGTH}
          value={draft.fileName}
          error={errors.fileName && t(`kits.editor.fileNameErrors.${errors.fileName}`)}
          onChangeText={(fileName) => update({ fileName })}
        />
      </Card>
    </Screen>
  );
}
