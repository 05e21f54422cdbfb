import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { findToolsForFiles } from '@/constants/tools';
import { isOverLimit, type SizeLimit } from '@/domain/compressGoal';
import { getFileKind, type ResultFile, type Source } from '@/domain/files';
import { formatLimit } from '@/domain/formatSize';
import { MAX_FILE_COUNT } from '@/domain/inputLimits';
import { useToolRoute } from '@/hooks/useAppNavigation';

import { OverLimitCard } from './OverLimitCard';
import { PageStrip } from './PageStrip';
import { ResultFooter } from './ResultFooter';
import { ResultList } from './ResultList';
import { ResultNotices } from './ResultNotices';
import { ResultPreview } from './ResultPreview';
import { SizeMeter } from './SizeMeter';
import { ToolHeader } from './ToolFlow';
import { useResultActions, useResultBackStep } from './useResultActions';
import { useSavedReport } from './useSavedReport';

interface ResultViewProps {
  results: ResultFile[];
  limit?: SizeLimit;
  /** The input of a compression, for the saving and the before and after preview. */
  original?: Source;
  /** Returns to the options. */
  onBack(): void;
  /** Called once every result is saved, or what a later tool made of them is. */
  onSaved?(): void;
  /** Tool-specific content, shown below the meter. */
  children?: ReactNode;
}

/** The last step of every tool: meter, notices, preview, name, Save, Share and WhatsApp. */
export function ResultView({
  results: jobResults,
  limit,
  original,
  onBack,
  onSaved,
  children,
}: ResultViewProps) {
  const { t } = useTranslation();
  const actions = useResultActions(jobResults);
  const { results } = actions;
  const isOver = results.some((result) => isOverLimit(result.sizeBytes, limit));
  const { previousLimit } = useToolRoute();
  const isOverPreviousLimit =
    !limit && results.some((result) => isOverLimit(result.sizeBytes, previousLimit));
  const openInAnotherTool = () => actions.openInAnotherTool(limit ?? previousLimit);

  useResultBackStep(actions, onBack);
  useSavedReport(actions.isSaved, onSaved);

  const details = (
    <>
      {previousLimit && isOverPreviousLimit && (
        <Notice
          tone="warning"
          message={t('result.overPreviousLimit', { maximum: formatLimit(previousLimit.maxKB) })}
        />
      )}
      <ResultNotices results={results} />
      {children}
    </>
  );
  const hasNextTool =
    results.length <= MAX_FILE_COUNT && findToolsForFiles(results.map(getFileKind)).length > 0;
  const nextToolCard = hasNextTool && (
    <Card isList>
      <ListRow
        hasChevron
        title={t('common.useInTool')}
        subtitle={t('result.useInToolHint')}
        leading={<IconTile name="wrench-outline" />}
        onPress={openInAnotherTool}
      />
    </Card>
  );
  // The card is below the preview, which is out of view on a small phone.
  const nextToolButton = hasNextTool && (
    <IconButton
      icon="wrench-outline"
      overlay="onGradient"
      label={t('common.useInTool')}
      onPress={openInAnotherTool}
    />
  );
  const screenProps = {
    header: <ToolHeader subtitle={original?.name} actions={nextToolButton} />,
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
        <OverLimitCard result={result} original={original} limit={limit} onBack={onBack} />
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
