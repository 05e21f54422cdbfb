import { useTranslation } from 'react-i18next';

import { SourceCard } from '@/components/tool/SourceCard';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { IconName } from '@/constants/icons';
import type { Source } from '@/domain/files';

interface UnsuitableSourceScreenProps {
  source: Source;
  icon: IconName;
  title: string;
  message: string;
  onChangeSource(): void;
}

/** Replaces the options when the tool would not change `source`. */
export function UnsuitableSourceScreen({
  source,
  onChangeSource,
  ...explanation
}: UnsuitableSourceScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ToolHeader />}
      footer={<Button label={t('pdfTools.chooseAnother')} onPress={onChangeSource} />}
    >
      <SourceCard source={source} />
      <EmptyState {...explanation} />
    </Screen>
  );
}
