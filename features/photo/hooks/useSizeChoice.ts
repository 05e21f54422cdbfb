import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import {
  BUILT_IN_PRESETS,
  getPresetRule,
  type PresetValues,
  type SizePreset,
} from '@/domain/sizePreset';
import { createId } from '@/services/createId';
import {
  loadSizePresets,
  putSizePreset,
  removeSizePreset,
  useSizePresetStore,
} from '@/stores/sizePresets';

const BUILT_IN_IDS = Object.keys(BUILT_IN_PRESETS) as (keyof typeof BUILT_IN_PRESETS)[];

/** `presetId` is absent for a custom size that is not saved. */
interface Selection {
  presetId?: string;
  values: PresetValues;
}

const DEFAULT_SELECTION: Selection = { presetId: 'passport', values: BUILT_IN_PRESETS.passport };

export type SizeChoice = ReturnType<typeof useSizeChoice>;

/** The built-in and saved presets, and the size that the user has chosen. */
export function useSizeChoice() {
  const { t } = useTranslation();
  const savedPresets = useSizePresetStore((state) => state.presets);
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  useEffect(() => void loadSizePresets().catch(showErrorSnackbar), []);

  const builtInPresets = BUILT_IN_IDS.map((id): SizePreset => {
    return { id, label: t(`photo.presets.${id}`), builtIn: true, ...BUILT_IN_PRESETS[id] };
  });
  const selectPreset = (preset: SizePreset) =>
    setSelection({ presetId: preset.id, values: preset });

  return {
    presets: [...builtInPresets, ...savedPresets],
    presetId: selection.presetId,
    rule: getPresetRule(selection.values),
    selectPreset,
    selectCustom: (values: PresetValues) => setSelection({ values }),
    /** Saves and selects. Rejects when the write fails. */
    async savePreset(label: string, values: PresetValues) {
      const preset = { ...values, id: createId(), label, builtIn: false };
      await putSizePreset(preset);
      selectPreset(preset);
    },
    async deletePreset(preset: SizePreset) {
      await removeSizePreset(preset);
      if (preset.id === selection.presetId) setSelection(DEFAULT_SELECTION);
      showSnackbar({
        message: t('photo.presetDeleted', { label: preset.label }),
        action: {
          label: t('common.undo'),
          onPress: () => void putSizePreset(preset).catch(showErrorSnackbar),
        },
      });
    },
  };
}
