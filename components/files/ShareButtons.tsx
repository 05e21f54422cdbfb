import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { ShareTarget } from '@/operations/shareFiles';

interface ShareButtonsProps {
  /** The button whose target this names shows a spinner. */
  busyAction: string | undefined;
  isForSeveralFiles?: boolean;
  onShare(target: ShareTarget): void;
}

export function ShareButtons({ busyAction, isForSeveralFiles, onShare }: ShareButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        fill
        variant="secondary"
        icon="share-variant-outline"
        label={t(isForSeveralFiles ? 'result.shareAll' : 'common.share')}
        isBusy={busyAction === 'sheet'}
        onPress={() => onShare('sheet')}
      />
      <Button
        fill
        variant="secondary"
        icon="whatsapp"
        label={t('common.whatsApp')}
        isBusy={busyAction === 'whatsApp'}
        onPress={() => onShare('whatsApp')}
      />
    </Row>
  );
}
