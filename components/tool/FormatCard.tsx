import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { JPEG_MIME, PDF_MIME, type OutputMime } from '@/domain/files';

const FORMAT_CHOICES = [
  { value: PDF_MIME, label: 'PDF' },
  { value: JPEG_MIME, label: 'JPG' },
] as const;

interface FormatCardProps {
  mime: OutputMime;
  onChange(mime: OutputMime): void;
  /** What the chosen format produces. */
  hint?: string;
}

export function FormatCard({ mime, onChange, hint }: FormatCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('scan.format')}>
      <SegmentedControl<OutputMime>
        label={t('scan.format')}
        choices={FORMAT_CHOICES}
        value={mime}
        onChange={onChange}
      />
      {hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Card>
  );
}
