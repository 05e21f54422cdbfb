import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFile } from '@/components/files/describeFile';
import { PageViewer } from '@/components/files/PageViewer';
import { ShareButtons } from '@/components/files/ShareButtons';
import { useFileActions } from '@/components/files/useFileActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { RADII, SPACING } from '@/constants/theme';
import type { FileRecord } from '@/domain/records';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { getRecordFile } from '@/operations/locations';
import { fileRecords } from '@/stores/fileRecords';

import { LockedPdf } from '../components/LockedPdf';

function FileViewer({ record }: { record: FileRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useFileActions();
  const file = getRecordFile(useServices().files, record);
  const isDeleted = record.deletedAt !== undefined;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          isFileName
          title={record.name}
          subtitle={describeFile(t, record)}
          actions={
            <IconButton
              icon="dots-vertical"
              label={t('library.moreOptions')}
              overlay="onGradient"
              isBusy={actions.busyAction === 'download'}
              onPress={() => actions.showActions([record])}
            />
          }
        />
      }
      footer={
        <ShareButtons
          busyAction={actions.busyAction}
          onShare={(target) => actions.runAction(target, [record])}
        />
      }
    >
      <View style={styles.frame}>
        {record.isLocked ? (
          <LockedPdf file={file} />
        ) : (
          <PageViewer file={{ ...record, ...file, notices: [] }} pageCount={record.pageCount} />
        )}
      </View>
    </Screen>
  );
}

export function ViewerScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileId } = useRouteParams<'viewer'>();
  const record = fileRecords.useStore(({ records }) => records.find(({ id }) => id === fileId));
  if (record) return <FileViewer record={record} />;
  return (
    <Screen header={<Header title={t('tabs.library')} />}>
      <EmptyState icon="file-question-outline" title={t('errors.missingFile.title')}>
        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: 10,
    marginVertical: SPACING.sm,
    borderRadius: RADII.header,
    overflow: 'hidden',
  },
});
