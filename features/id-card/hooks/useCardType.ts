import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CARD_TYPES, type CardType } from '@/domain/cardTypes';
import { buildDatedStem } from '@/domain/fileNames';
import { useServices } from '@/hooks/useServices';
import { recognizeCardType } from '@/operations/idCard/recognizeCardType';

/** A known type, the user's own label, or neither. */
export interface CardTypeChoice {
  type?: CardType;
  customLabel?: string;
}

export type CardTypeState = ReturnType<typeof useCardType>;

/** The type of the card in `sideUris`, detected in the background until the user chooses one. */
export function useCardType(sideUris: string[]) {
  const { t } = useTranslation();
  const { ocr } = useServices();
  const [choice, setChoice] = useState<CardTypeChoice>();
  const [detection, setDetection] = useState<{ key: string; type?: CardType }>();
  const key = sideUris.join();
  const recognizeSides = useEffectEvent(() => recognizeCardType(sideUris, ocr));

  useEffect(() => {
    let isCurrent = true;
    void recognizeSides().then((type) => isCurrent && setDetection({ key, type }));
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const isDetected = detection?.key === key;
  const { type, customLabel }: CardTypeChoice = choice ?? (isDetected ? detection : {});
  const detectionStatus = isDetected ? (type ? 'detected' : 'notFound') : 'detecting';
  return {
    status: choice ? ('chosen' as const) : detectionStatus,
    type,
    label: type ? t(`idCard.types.${type}`) : customLabel,
    fileStem: type ? CARD_TYPES[type].fileStem : (customLabel ?? buildDatedStem('ID_card')),
    setChoice,
  } as const;
}
