import { StackActions } from '@react-navigation/native';

import { suspendSheets } from '@/components/ui/showSheet';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import type { PickedFile } from '@/domain/files';
import type { ToolId } from '@/domain/records';
import { chooseToolForShare } from '@/features/share-intake';
import { createFinishAction, findReturnIndex } from '@/hooks/useFinishTool';
import { activateProfile } from '@/operations/profiles';
import type { Services } from '@/services';
import type { IncomingShare } from '@/services/sharing';
import { interruptedRouteKeys } from '@/stores/interruptedRoutes';
import { savedRouteKeys } from '@/stores/savedRoutes';
import { useSettingsStore } from '@/stores/settings';

import { navigationRef } from './navigationRef';

/** The navigator mounts after the first-run screen. */
function waitUntilNavigatorReady(): Promise<void> {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) resolve();
    else navigationRef.addListener('ready', () => resolve());
  });
}

const getStackRoutes = () => navigationRef.getRootState()?.routes ?? [];

const getActiveProfileId = () => useSettingsStore.getState().settings.activeProfileId;

/** A user who saved a result and left the app has finished with its tool, even without Done. */
function closeSavedTool(): void {
  const state = navigationRef.getRootState();
  if (state && savedRouteKeys.has(state.routes[state.index].key) && findReturnIndex(state) === 0) {
    navigationRef.dispatch(createFinishAction);
  }
}

/** Opens the tool above the current screen and its sheets, which return when the tool closes. */
function interruptWithTool(toolId: ToolId, files: PickedFile[], onClose: () => void): void {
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
    onClose();
  });
}

export async function receiveShare(
  share: Promise<IncomingShare>,
  services: Services,
): Promise<void> {
  await waitUntilNavigatorReady();
  closeSavedTool();
  const isInterruptingWork = getStackRoutes().length > 1;
  const profileId = getActiveProfileId();

  // The shared file may be another person's, and the interrupted work must not be saved as theirs.
  function restoreProfile() {
    if (!isInterruptingWork || getActiveProfileId() === profileId) return;
    activateProfile(profileId).catch(showErrorSnackbar);
  }

  const choice = await chooseToolForShare(share, services);
  if (choice) interruptWithTool(choice.toolId, choice.files, restoreProfile);
  else restoreProfile();
}
