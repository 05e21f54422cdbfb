import { useTranslation } from 'react-i18next';

import { describeLimit } from '@/components/tool/describeRule';
import { OptionalLimitFields } from '@/components/tool/LimitFields';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet, type CloseSheet } from '@/components/ui/showSheet';
import { TOOLS } from '@/constants/tools';
import type { SizeLimit } from '@/domain/compressGoal';
import { useLimitForm } from '@/hooks/useLimitForm';

interface LimitChoice {
  limit?: SizeLimit;
}

interface LimitProps extends LimitChoice {
  isPerFile?: boolean;
}

function LimitSheet({ limit, isPerFile, close }: LimitProps & { close: CloseSheet<LimitChoice> }) {
  const { t } = useTranslation();
  const form = useLimitForm(limit);

  function submitLimit() {
    const choice = form.submit();
    if (choice) close(choice);
  }

  return (
    <Sheet
      title={t('pdfTools.limit.title')}
      onDismiss={close}
      footer={<Button label={t('common.done')} onPress={submitLimit} />}
    >
      <OptionalLimitFields form={form} isPerFile={isPerFile} />
    </Sheet>
  );
}

/** An optional limit in one row, so that its fields do not push a page grid off the screen. */
export function LimitRow({
  limit,
  isPerFile,
  onChange,
}: LimitProps & { onChange(limit: SizeLimit | undefined): void }) {
  const { t } = useTranslation();

  async function editLimit() {
    const choice = await showSheet<LimitChoice>((close) => (
      <LimitSheet limit={limit} isPerFile={isPerFile} close={close} />
    ));
    if (choice) onChange(choice.limit);
  }

  return (
    <ListRow
      hasChevron
      title={t('pdfTools.limit.title')}
      subtitle={limit ? undefined : t('pdfTools.limit.none')}
      leading={<IconTile name={TOOLS.compress.icon} size={44} />}
      accessory={limit && <Pill label={describeLimit(t, limit)} />}
      onPress={editLimit}
    />
  );
}
