import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDownloadsPath } from '@/components/files/describeFile';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { KitExport } from '@/domain/kitStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { createSilentContext } from '@/operations/context';
import { saveKitFiles, shareKitFiles, shareKitZip } from '@/operations/kits/exportKit';

import { chooseShareTarget } from '../kitDialogs';

export function ExportFooter({ title, exports }: { title: string; exports: KitExport[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const jobDirectory = useJobDirectory();
  const { activeProfile } = useProfiles();
  const { busyAction, runExclusively } = useExclusiveAction<'save' | 'share'>();
  const [saved, setSaved] = useState<{ contents: string; directory: string[] }>();
  const navigation = useAppNavigation();
  // The notice must not point at a directory that holds older files.
  const contents = exports.map(({ record, name }) => `${record.id} ${name}`).join();
  const savedDirectory = saved?.contents === contents ? saved.directory : undefined;

  async function saveFiles() {
    const options = { title, profile: activeProfile, date: new Date() };
    setSaved({ contents, directory: await saveKitFiles(exports, options, services) });
  }

  async function shareFiles() {
    const target = await chooseShareTarget(exports);
    if (target === 'zip')
      await shareKitZip(exports, title, createSilentContext(services, jobDirectory));
    else if (target) await shareKitFiles(exports, target, services);
  }

  return (
    <>
      {savedDirectory && (
        <Notice
          tone="success"
          title={t('kits.saved')}
          message={describeDownloadsPath(savedDirectory)}
        />
      )}
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon="share-variant-outline"
          label={t('common.share')}
          isBusy={busyAction === 'share'}
          onPress={() => runExclusively('share', shareFiles)}
        />
        <Column style={styles.save}>
          {savedDirectory ? (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              icon="tray-arrow-down"
              label={t('kits.saveFiles', { count: exports.length })}
              isBusy={busyAction === 'save'}
              onPress={() => runExclusively('save', saveFiles)}
            />
          )}
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { width: '58%' } });
