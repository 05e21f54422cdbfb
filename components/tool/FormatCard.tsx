import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS, JPEG_MIME, PDF_MIME, type OutputMime } from '@/domain/files';

const FORMAT_CHOICES = ([PDF_MIME, JPEG_MIME] as const).map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));

interface FormatCardProps {
  mime: OutputMime;
  onChange(mime: OutputMime): void;
  /** What the chosen format produces. */
  hint?: string;
}

export function FormatCard({ mime, onChange, hint }: FormatCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="title">{t('scan.format')}</Text>
          {hint && (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          )}
        </Column>
        <SegmentedControl<OutputMime>
          label={t('scan.format')}
          choices={FORMAT_CHOICES}
          value={mime}
          onChange={onChange}
          style={styles.control}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ control: { width: 148 } });
