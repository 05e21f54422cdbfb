import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFinishTool } from '@/hooks/useFinishTool';
import { useProfiles } from '@/hooks/useProfiles';

import type { ResultActions } from './useResultActions';

export function ResultFooter({ actions, isOver }: { actions: ResultActions; isOver: boolean }) {
  const { t } = useTranslation();
  const finishTool = useFinishTool();
  const { profiles, activeProfile, getProfileName } = useProfiles();
  const { results, isSaved, busyAction } = actions;
  const saveLabel = isOver ? t('result.saveAnyway') : t('result.save', { count: results.length });
  return (
    <>
      {isSaved && (
        <Notice
          tone="success"
          title={t('result.saved')}
          message={['Downloads', ...actions.downloadsPath].join(' / ')}
        />
      )}
      {!isSaved && profiles.length > 1 && (
        <Text variant="caption" color="secondaryText" centered numberOfLines={1}>
          {t('result.savingFor', { name: getProfileName(activeProfile) })}
        </Text>
      )}
      {isSaved ? (
        <Button label={t('common.done')} onPress={finishTool} />
      ) : (
        <Button
          variant={isOver ? 'secondary' : 'primary'}
          icon="tray-arrow-down"
          label={saveLabel}
          isBusy={busyAction === 'save'}
          onPress={actions.save}
        />
      )}
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon="share-variant-outline"
          label={t(results.length > 1 ? 'result.shareAll' : 'common.share')}
          isBusy={busyAction === 'sheet'}
          onPress={() => actions.share('sheet')}
        />
        <Button
          fill
          variant="secondary"
          icon="whatsapp"
          label={t('common.whatsApp')}
          isBusy={busyAction === 'whatsApp'}
          onPress={() => actions.share('whatsApp')}
        />
      </Row>
    </>
  );
}
