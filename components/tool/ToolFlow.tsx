import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TOOLS } from '@/constants/tools';
import { useToolRoute } from '@/hooks/useAppNavigation';

import { FailureScreen, ProgressScreen } from './JobScreens';
import { SourceCard } from './SourceCard';
import type { ToolController } from './useTool';

/** The header of the current tool. The subtitle defaults to the tool's description. */
export function ToolHeader({ subtitle, actions }: Pick<HeaderProps, 'subtitle' | 'actions'>) {
  const { t } = useTranslation();
  const { toolId } = useToolRoute();
  return (
    <Header
      title={t(`tools.${toolId}.title`)}
      subtitle={subtitle ?? t(`tools.${toolId}.subtitle`)}
      actions={actions}
    />
  );
}

function NoSourceScreen({ onPick }: { onPick(): void }) {
  const { t } = useTranslation();
  const { icon, kinds, multiple } = TOOLS[useToolRoute().toolId];
  return (
    <Screen
      header={<ToolHeader />}
      footer={
        <Button
          icon="plus"
          label={t(multiple ? 'source.chooseFiles' : 'source.chooseFile')}
          onPress={onPick}
        />
      }
    >
      <EmptyState
        icon={icon}
        title={t(`source.start.${kinds.length > 1 ? 'any' : kinds[0]}`)}
        message={t('source.originalUnchanged')}
      />
    </Screen>
  );
}

interface ToolFlowProps<Result> {
  tool: ToolController<Result>;
  /** Usually a ResultView. */
  renderResult(result: Result): ReactNode;
  /** False for a tool whose `children` also handle having no source. */
  requiresSource?: boolean;
  /** The options step, usually an OptionsScreen. It unmounts during a job: keep its state above. */
  children: ReactNode;
}

/** Shows the current step of a tool: source, options, progress, then the result or the failure. */
export function ToolFlow<Result>({
  tool,
  renderResult,
  requiresSource = true,
  children,
}: ToolFlowProps<Result>) {
  const { job, importJob, sources } = tool;
  const header = <ToolHeader />;
  if (importJob.state.status === 'running') {
    return (
      <ProgressScreen
        header={header}
        progress={importJob.state.progress}
        onCancel={importJob.reset}
      />
    );
  }
  switch (job.state.status) {
    case 'running':
      return (
        <ProgressScreen header={header} progress={job.state.progress} onCancel={job.reset}>
          {sources.length === 1 && <SourceCard source={sources[0]} />}
        </ProgressScreen>
      );
    case 'failed':
      return (
        <FailureScreen
          header={header}
          errorCode={job.state.errorCode}
          onRetry={tool.retry}
          onBack={job.reset}
        />
      );
    case 'done':
      return renderResult(job.state.result);
    case 'idle':
      return requiresSource && sources.length === 0 ? (
        <NoSourceScreen onPick={tool.pickSources} />
      ) : (
        children
      );
  }
}

interface OptionsScreenProps {
  onRun(): void;
  runLabel?: string;
  isRunDisabled?: boolean;
  isScrollable?: boolean;
  children: ReactNode;
}

export function OptionsScreen({
  onRun,
  runLabel,
  isRunDisabled,
  isScrollable,
  children,
}: OptionsScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ToolHeader />}
      isScrollable={isScrollable}
      footer={
        <Button
          label={runLabel ?? t('common.run')}
          trailingIcon="arrow-right"
          disabled={isRunDisabled}
          onPress={onRun}
        />
      }
    >
      {children}
    </Screen>
  );
}
