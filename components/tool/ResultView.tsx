import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordKind } from '@/components/files/pickLibraryFiles';
import { Card } from '@/components/ui/Card';
import { confirmDiscard } from '@/components/ui/dialogs';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Tone } from '@/constants/theme';
import { getFitStatus, type SizeLimit } from '@/domain/compressGoal';
import type { ResultFile, ResultNotice, Source } from '@/domain/files';
import { useBackStep } from '@/hooks/useBackStep';
import { findToolsForFiles } from '@/constants/tools';

import { OverLimitCard } from './OverLimitCard';
import { PageStrip } from './PageStrip';
import { ResultFooter } from './ResultFooter';
import { ResultList } from './ResultList';
import { ResultPreview } from './ResultPreview';
import { SizeMeter } from './SizeMeter';
import { ToolHeader } from './ToolFlow';
import { useResultActions } from './useResultActions';

const NOTICE_TONES: Record<ResultNotice, Tone> = {
  unchanged: 'primary',
  convertedToJpeg: 'primary',
  padded: 'primary',
  signatureKept: 'success',
  passwordKept: 'warning',
  passwordRemoved: 'warning',
  pagesRasterized: 'warning',
  signatureRemoved: 'warning',
};

interface ResultViewProps {
  results: ResultFile[];
  limit?: SizeLimit;
  /** The input of a compression, for the saving and the before and after preview. */
  original?: Source;
  /** Returns to the options. */
  onBack(): void;
  /** Tool-specific content, shown below the meter. */
  children?: ReactNode;
}

/** The last step of every tool: meter, notices, preview, name, Save, Share and WhatsApp. */
export function ResultView({
  results: jobResults,
  limit,
  original,
  onBack,
  children,
}: ResultViewProps) {
  const { t } = useTranslation();
  const actions = useResultActions(jobResults);
  const { results } = actions;
  const isOver = results.some(
    (result) => limit && getFitStatus(result.sizeBytes, limit.maxKB).status === 'over',
  );
  const notices = [...new Set(results.flatMap((result) => result.notices))];

  useBackStep(async (close) => {
    if (actions.busyAction === 'save') return;
    if (actions.isSaved) close();
    else if (!actions.hasUnsavedWork || (await confirmDiscard())) onBack();
  });

  const details = (
    <>
      {notices.map((notice) => (
        <Notice key={notice} tone={NOTICE_TONES[notice]} message={t(`result.notices.${notice}`)} />
      ))}
      {children}
    </>
  );
  const nextToolCard = findToolsForFiles(results.map(getRecordKind)).length > 0 && (
    <Card isList>
      <ListRow
        hasChevron
        title={t('common.useInTool')}
        subtitle={t('result.useInToolHint')}
        leading={<IconTile name="wrench-outline" />}
        onPress={actions.openInAnotherTool}
      />
    </Card>
  );
  const screenProps = {
    header: <ToolHeader subtitle={original?.name} />,
    footer: <ResultFooter actions={actions} isOver={isOver} />,
  };

  if (results.length > 1) {
    return (
      <Screen {...screenProps} isScrollable={false}>
        <ResultList actions={actions} limit={limit}>
          <>
            {details}
            {nextToolCard}
          </>
        </ResultList>
      </Screen>
    );
  }

  const [result] = results;
  const canRename = !actions.isInLibrary(result);
  return (
    <Screen {...screenProps}>
      <SizeMeter result={result} original={original} limit={limit} />
      {isOver && limit && (
        <OverLimitCard result={result} original={original} limit={limit} onChangeLimit={onBack} />
      )}
      {details}
      <ResultPreview result={result} original={original} />
      {result.pageCount > 1 && <PageStrip result={result} original={original} />}
      <Card isList>
        <ListRow
          isFileName
          title={result.name}
          subtitle={canRename ? t('result.tapToRename') : undefined}
          accessory={canRename && <Icon name="pencil-outline" color="secondaryText" />}
          onPress={canRename ? () => actions.rename(result) : undefined}
        />
      </Card>
      {nextToolCard}
    </Screen>
  );
}
