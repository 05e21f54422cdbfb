import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { dismissSnackbar } from '@/components/ui/Snackbar';
import { useBackStep } from '@/hooks/useBackStep';

import type { CardSide, CardSides } from '../hooks/useCardSides';
import { EmptySide, SideCard } from './SideCard';

async function confirmLeave(close: () => void) {
  if (await confirmDiscard()) close();
}

export function SidesStep({ card }: { card: CardSides }) {
  const { t } = useTranslation();
  const { front, back } = card.sides;
  const nextSide = front ? 'back' : 'front';
  const openLayout = () => card.setIsAtLayout(true);
  useBackStep(front && confirmLeave);
  // An Undo after this step has closed would change sides that a job has already read.
  useEffect(() => dismissSnackbar, []);

  const renderSide = (side: CardSide) => (
    <SideCard
      side={side}
      onCrop={() => card.setCropInput(side)}
      onRetake={() => card.pickSide(side.name)}
    />
  );
  const footer = back ? (
    <Button label={t('idCard.chooseLayout')} trailingIcon="arrow-right" onPress={openLayout} />
  ) : (
    <>
      <Button
        icon="plus"
        label={t(`idCard.${nextSide}.add`)}
        onPress={() => card.pickSide(nextSide)}
      />
      {front && <Button variant="text" label={t('idCard.frontOnly')} onPress={openLayout} />}
    </>
  );
  return (
    <Screen header={<ToolHeader />} footer={footer}>
      {front ? (
        renderSide(front)
      ) : (
        <EmptySide name="front" onPress={() => card.pickSide('front')} />
      )}
      {back ? (
        renderSide(back)
      ) : (
        <EmptySide name="back" disabled={!front} onPress={() => card.pickSide('back')} />
      )}
      {front && !back && (
        <Button
          variant="secondary"
          icon="content-duplicate"
          label={t('idCard.backInSameFile')}
          onPress={() => card.cropBackFromFront(front)}
        />
      )}
      {back && <Button variant="text" label={t('idCard.removeBack')} onPress={card.removeBack} />}
      <Notice icon="shield-check-outline" message={t('idCard.privacy')} />
    </Screen>
  );
}
