import { t } from 'i18next';
import type { ReactNode } from 'react';

import { showMenu } from '@/components/ui/dialogs';
import { findToolsForFiles, TOOLS } from '@/constants/tools';
import type { SourceKind } from '@/domain/files';
import type { ToolId } from '@/domain/records';

/** Offers the tools that accept one file of each entry in `kinds`. */
export function chooseTool(
  kinds: SourceKind[],
  subtitle?: string,
  summary?: ReactNode,
): Promise<ToolId | undefined> {
  return showMenu({
    title: t('common.useInTool'),
    subtitle,
    summary,
    options: findToolsForFiles(kinds).map((toolId) => ({
      value: toolId,
      icon: TOOLS[toolId].icon,
      accent: TOOLS[toolId].accent,
      title: t(`tools.${toolId}.title`),
      subtitle: t(`tools.${toolId}.subtitle`),
    })),
  });
}
