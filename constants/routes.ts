import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { SizeLimit } from '@/domain/compressGoal';
import type { PickedFile } from '@/domain/files';
import type { SlotReference } from '@/domain/kit';
import type { PhotoRule } from '@/domain/photoRule';
import type { ToolId } from '@/domain/records';

export interface ToolParams {
  /** Files to open at once, instead of asking for a source. */
  files?: PickedFile[];
  /** The limit that the tool starts with. */
  limit?: SizeLimit;
  /** The limit that an earlier tool of the chain worked to. A result above it gets a warning. */
  previousLimit?: SizeLimit;
  /** For the photo tool: replaces its presets. */
  photoRule?: PhotoRule;
  /** The kit slot that receives the saved result. */
  kitSlot?: SlotReference;
}

export type TabParamList = {
  home: undefined;
  pdfTools: undefined;
  library: undefined;
  kits: undefined;
};

export type StackParamList = Record<ToolId, ToolParams | undefined> & {
  tabs: NavigatorScreenParams<TabParamList> | undefined;
  viewer: { fileId: string };
  recentlyDeleted: undefined;
  profiles: undefined;
  settings: undefined;
  officialSources: undefined;
  privacy: undefined;
  newKit: undefined;
  kit: { kitId: string };
  kitSlot: { kitId: string; slotId?: string };
};

/** The screens that a feature adds to the navigators, by route name. */
export type StackScreens = Partial<Record<keyof StackParamList, ComponentType>>;
export type TabScreens = Partial<Record<keyof TabParamList, ComponentType>>;
