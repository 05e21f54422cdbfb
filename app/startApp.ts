import { StackActions } from '@react-navigation/native';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';

import { ICON_FONT } from '@/components/ui/Icon';
import { FONT_ASSETS } from '@/constants/typography';
import { listStaleCacheUris, loadStores } from '@/operations/startup';
import type { Services } from '@/services';
import { takePendingTool } from '@/stores/pendingTool';
import { useSettingsStore } from '@/stores/settings';

import { navigationRef } from './navigationRef';

/** Loads what the first screen needs, and starts the cache cleanup without waiting for it. */
export async function startApp({ files }: Services): Promise<void> {
  const deviceLanguage = getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  await changeLanguage(deviceLanguage);
  const [staleUris] = await Promise.all([
    listStaleCacheUris(files, Date.now()),
    loadStores(deviceLanguage),
    loadAsync({ ...FONT_ASSETS, ...ICON_FONT }),
  ]);
  await changeLanguage(useSettingsStore.getState().settings.language);
  void Promise.allSettled(staleUris.map((uri) => files.remove(uri)));
}

/** Reopens the tool that was waiting for a photo when Android destroyed the activity. */
export async function resumePendingTool({ pickers }: Services): Promise<void> {
  const pendingTool = await takePendingTool();
  if (!pendingTool) return;
  const files = await pickers.getPendingPhotos();
  if (files.length === 0) return;
  const { toolId, ...params } = pendingTool;
  // The tool returns to the kit screen below it.
  if (params.kitSlot) navigationRef.navigate('kit', { kitId: params.kitSlot.kitId });
  navigationRef.dispatch(StackActions.push(toolId, { ...params, files }));
}
