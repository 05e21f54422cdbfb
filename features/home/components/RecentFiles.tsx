import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SavedFileRow } from '@/components/files/SavedFileRow';
import { SkeletonRows } from '@/components/files/SkeletonRows';
import { useFileActions } from '@/components/files/useFileActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ACCENTS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';
import { useNow } from '@/hooks/useNow';
import { fileRecords } from '@/stores/fileRecords';

const RECENT_FILE_COUNT = 5;

export function RecentFiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useLibraryFiles().slice(0, RECENT_FILE_COUNT);
  const isLoading = fileRecords.useStore((state) => state.isLoading);
  const actions = useFileActions();
  const nowMs = useNow();
  return (
    <Column>
      <Row style={styles.heading}>
        <Text variant="section" role="heading">
          {t('home.recentFiles')}
        </Text>
        {records.length > 0 && (
          <Button
            variant="text"
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('tabs', { screen: 'library' })}
          />
        )}
      </Row>
      <Card isList>
        {isLoading && <SkeletonRows />}
        {!isLoading && records.length === 0 && (
          <>
            <ListRow
              leading={<IconTile name="file-document-outline" size={44} />}
              title={t('home.empty')}
            />
            <ListRow
              hasChevron
              leading={
                <IconTile name="clipboard-check-outline" accent={ACCENTS.violet} size={44} />
              }
              title={t('home.startKit.title')}
              subtitle={t('home.startKit.subtitle')}
              onPress={() => navigation.navigate('newKit')}
            />
          </>
        )}
        {records.map((record) => (
          <SavedFileRow key={record.id} record={record} nowMs={nowMs} actions={actions} />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    justifyContent: 'space-between',
    paddingLeft: 2,
  },
});
