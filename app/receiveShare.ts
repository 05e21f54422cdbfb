import { StackActions } from '@react-navigation/native';

import { suspendSheets } from '@/components/ui/showSheet';
import type { PickedFile } from '@/domain/files';
import type { ToolId } from '@/domain/records';
import { chooseToolForShare } from '@/features/share-intake';
import type { Services } from '@/services';
import type { IncomingShare } from '@/services/sharing';
import { interruptedRouteKeys } from '@/stores/interruptedRoutes';

import { navigationRef } from './navigationRef';

/** The navigator mounts after the first-run screen. */
function waitUntilNavigatorReady(): Promise<void> {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) resolve();
    else navigationRef.addListener('ready', () => resolve());
  });
}

const getStackRoutes = () => navigationRef.getRootState()?.routes ?? [];

/** Opens the tool above the current screen and its sheets, which return when the tool closes. */
function interruptWithTool(toolId: ToolId, files: PickedFile[]): void {
  const routes = getStackRoutes();
  const interruptedKey = routes[routes.length - 1].key;
  const resumeSheets = suspendSheets();
  interruptedRouteKeys.add(interruptedKey);
  navigationRef.dispatch(StackActions.push(toolId, { files }));

  const unsubscribe = navigationRef.addListener('state', () => {
    if (getStackRoutes().length > routes.length) return;
    unsubscribe();
    interruptedRouteKeys.delete(interruptedKey);
    resumeSheets();
  });
}

export async function receiveShare(
  share: Promise<IncomingShare>,
  services: Services,
): Promise<void> {
  await waitUntilNavigatorReady();
  const choice = await chooseToolForShare(share, services);
  if (choice) interruptWithTool(choice.toolId, choice.files);
}
