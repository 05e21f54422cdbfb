import { useTranslation } from 'react-i18next';

import { PageGrid } from '@/components/tool/pageGrid/PageGrid';
import type { PageAction } from '@/components/tool/pageGrid/showPageMenu';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { TOOLS } from '@/constants/tools';
import type { SourcePage } from '@/domain/sourcePages';
import { useBackStep } from '@/hooks/useBackStep';

import type { Scan } from '../hooks/useScan';
import { DraftCard } from './DraftCard';

export function PagesStep({ scan, onNext }: { scan: Scan; onNext(): void }) {
  const { t } = useTranslation();
  const { list, draft } = scan;
  const hasPages = list.pages.length > 0;

  async function confirmLeave(close: () => void) {
    const updateDraft = await showDialog({
      icon: 'history',
      tone: 'warning',
      title: t('scan.leave.title'),
      message: t('scan.leave.message'),
      dismissLabel: t('common.discard.dismiss'),
      actions: [
        { label: t('scan.leave.keep'), value: draft.saveDraft },
        { label: t('common.discard.confirm'), variant: 'danger', value: draft.removeDraft },
      ],
    });
    await updateDraft?.().then(close, showErrorSnackbar);
  }
  useBackStep(hasPages ? confirmLeave : undefined);

  const getPageActions = (page: SourcePage): PageAction[] =>
    page.source.kind === 'image'
      ? [{ icon: 'crop', title: t('scan.crop'), value: () => scan.cropPage(page) }]
      : [];

  const footer = hasPages ? (
    <Row gap="sm">
      <Button
        fill
        variant="secondary"
        icon="plus"
        label={t('scan.addPages')}
        onPress={scan.addPages}
      />
      <Button fill trailingIcon="arrow-right" label={t('scan.next')} onPress={onNext} />
    </Row>
  ) : (
    <>
      <Button
        icon={TOOLS.scan.icon}
        label={t('scan.start.scan')}
        onPress={() => scan.addPages('scanner')}
      />
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        label={t('scan.start.import')}
        onPress={scan.addPages}
      />
    </>
  );
  const subtitle = hasPages ? t('common.pageCount', { count: list.pages.length }) : undefined;
  return (
    <Screen isScrollable={false} header={<ToolHeader subtitle={subtitle} />} footer={footer}>
      <PageGrid
        list={list}
        initialIndex={scan.focusIndex}
        getPageActions={getPageActions}
        header={draft.otherDrafts.map((other) => (
          <DraftCard key={other.id} draft={other} onContinue={() => scan.continueDraft(other)} />
        ))}
        footer={
          !hasPages && (
            <EmptyState
              icon={TOOLS.scan.icon}
              title={t('scan.start.title')}
              message={t('scan.start.message')}
            />
          )
        }
      />
    </Screen>
  );
}
