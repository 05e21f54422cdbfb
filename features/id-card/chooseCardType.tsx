import { t } from 'i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { promptText } from '@/components/ui/promptText';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { CARD_TYPE_IDS, type CardType } from '@/domain/cardTypes';
import { sanitizeFileStem } from '@/domain/fileNames';

import type { CardTypeChoice } from './hooks/useCardType';

async function promptCustomType(): Promise<CardTypeChoice | undefined> {
  const text = await promptText({
    title: t('idCard.type.custom'),
    label: t('idCard.type.title'),
    placeholder: t('idCard.type.example'),
    submitLabel: t('common.done'),
    validate: (typed) => (sanitizeFileStem(typed) ? undefined : t('common.fileNameEmpty')),
  });
  return text === undefined ? undefined : { customLabel: sanitizeFileStem(text) };
}

/** Resolves to undefined when dismissed. */
export async function chooseCardType(currentType?: CardType): Promise<CardTypeChoice | undefined> {
  const answer = await showSheet<CardType | 'none' | 'custom'>((close) => (
    <Sheet title={t('idCard.type.title')} onDismiss={close}>
      <ChipGroup
        label={t('idCard.type.title')}
        choices={[
          ...CARD_TYPE_IDS.map((value) => ({ value, label: t(`idCard.types.${value}`) })),
          { value: 'none' as const, label: t('idCard.type.none') },
        ]}
        value={currentType}
        onChange={close}
      />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('idCard.type.custom')}
        onPress={() => close('custom')}
      />
      <Notice icon="shield-check-outline" message={t('idCard.type.privacy')} />
    </Sheet>
  ));
  if (answer === 'custom') return promptCustomType();
  return answer === 'none' ? {} : answer && { type: answer };
}
