import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeDownloadsPath } from '@/components/files/describeFile';
import { ShareButtons } from '@/components/files/ShareButtons';
import { SavingForRow } from '@/components/profiles/SavingForRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFinishTool } from '@/hooks/useFinishTool';
import { useProfiles } from '@/hooks/useProfiles';

import type { ResultActions } from './useResultActions';

function SaveProgress({
  actions: { results, savedCount, cancelSave },
}: {
  actions: ResultActions;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" centered>
        {t('result.savedCount', { saved: savedCount, total: results.length })}
      </Text>
      <ProgressBar fraction={savedCount / results.length} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelSave} />
    </>
  );
}

export function ResultFooter({ actions, isOver }: { actions: ResultActions; isOver: boolean }) {
  const { t } = useTranslation();
  const finishTool = useFinishTool();
  const { profiles } = useProfiles();
  const { results, savedCount, isSaved, busyAction } = actions;
  if (busyAction === 'save' && results.length > 1) return <SaveProgress actions={actions} />;
  const saveLabel = isOver ? t('result.saveAnyway') : t('result.save', { count: results.length });
  if (actions.isForSlot) {
    return (
      <Button
        variant={isOver ? 'secondary' : 'primary'}
        icon="clipboard-check-outline"
        label={t(isOver ? 'kits.addResultAnyway' : 'kits.addResult')}
        isBusy={isSaved || busyAction === 'save'}
        onPress={actions.save}
      />
    );
  }
  return (
    <>
      {isSaved && (
        <Notice
          tone="success"
          title={t('result.saved')}
          message={describeDownloadsPath(actions.downloadsPath)}
        />
      )}
      {!isSaved && savedCount > 0 && (
        <Text variant="caption" color="secondaryText" centered>
          {t('result.savedCount', { saved: savedCount, total: results.length })}
        </Text>
      )}
      {actions.canChangeProfile && profiles.length > 1 && (
        <View style={styles.profile}>
          <SavingForRow />
        </View>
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
      <ShareButtons
        isForSeveralFiles={results.length > 1}
        busyAction={busyAction}
        onShare={actions.share}
      />
    </>
  );
}

const styles = StyleSheet.create({
  profile: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
