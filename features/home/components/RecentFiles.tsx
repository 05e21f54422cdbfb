import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileRow } from '@/components/files/FileRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';

const RECENT_FILE_COUNT = 5;

export function RecentFiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useLibraryFiles().slice(0, RECENT_FILE_COUNT);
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
        {records.length === 0 && (
          <EmptyState icon="file-document-outline" title={t('home.empty')} />
        )}
        {records.map((record) => (
          <FileRow
            key={record.id}
            record={record}
            onPress={() => navigation.navigate('viewer', { fileId: record.id })}
          />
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
