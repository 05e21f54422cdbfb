import type { StackScreens, TabScreens } from '@/constants/routes';

import { KitScreen } from './screens/KitScreen';
import { KitsScreen } from './screens/KitsScreen';
import { NewKitScreen } from './screens/NewKitScreen';
import { SlotScreen } from './screens/SlotScreen';

export const kitsScreens: StackScreens = {
  newKit: NewKitScreen,
  kit: KitScreen,
  kitSlot: SlotScreen,
};
export const kitsTabs: TabScreens = { kits: KitsScreen };
