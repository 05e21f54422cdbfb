import { t } from 'i18next';
import type { ReactNode } from 'react';

import { MenuRow } from '@/components/ui/dialogs';
import { IconGrid } from '@/components/ui/IconGrid';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { findToolsForFiles, TOOLS } from '@/constants/tools';
import type { SourceKind } from '@/domain/files';
import type { ToolId } from '@/domain/records';

/** The tools that most files are for. Each gets a row, above a grid of the others. */
const LEADING_TOOL_IDS: ToolId[] = ['compress', 'photo'];
/** Up to this many tools all get a row. */
const MAX_ROW_COUNT = 4;

/** Offers the tools that accept one file of each entry in `kinds`. */
export function chooseTool(
  kinds: SourceKind[],
  subtitle?: string,
  summary?: ReactNode,
): Promise<ToolId | undefined> {
  const options = findToolsForFiles(kinds).map((toolId) => ({
    value: toolId,
    icon: TOOLS[toolId].icon,
    accent: TOOLS[toolId].accent,
    title: t(`tools.${toolId}.title`),
    subtitle: t(`tools.${toolId}.subtitle`),
  }));
  const rowOptions = options.filter(
    ({ value }) => options.length <= MAX_ROW_COUNT || LEADING_TOOL_IDS.includes(value),
  );
  const gridOptions = options.filter((option) => !rowOptions.includes(option));
  return showSheet((close) => (
    <Sheet title={t('common.useInTool')} subtitle={subtitle} onDismiss={close}>
      {summary}
      {rowOptions.map((option) => (
        <MenuRow key={option.value} option={option} onSelect={close} />
      ))}
      {gridOptions.length > 0 && (
        <IconGrid options={gridOptions} columnCount={4} iconSize={40} onSelect={close} />
      )}
    </Sheet>
  ));
}
