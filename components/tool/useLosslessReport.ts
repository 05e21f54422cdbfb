import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Source } from '@/domain/files';
import type { ToolId } from '@/domain/records';
import { useToolRoute } from '@/hooks/useAppNavigation';
import { losslessRouteKeys } from '@/stores/losslessRoutes';

const TOOLS_THAT_KEEP_EVERY_PAGE: ToolId[] = [
  'compress',
  'merge',
  'pageNumbers',
  'sign',
  'watermark',
  'lock',
  'unlock',
];

/** Lists this route in `losslessRouteKeys` while `sources` has each import of the route's files. */
export function useLosslessReport(sources: Source[], routeSources: Source[]): void {
  const { key } = useRoute();
  const { toolId, files } = useToolRoute();
  const isLossless =
    TOOLS_THAT_KEEP_EVERY_PAGE.includes(toolId) &&
    routeSources.length === files?.length &&
    routeSources.every((source) => sources.includes(source));

  useEffect(() => {
    if (!isLossless) return;
    losslessRouteKeys.add(key);
    return () => void losslessRouteKeys.delete(key);
  }, [isLossless, key]);
}
