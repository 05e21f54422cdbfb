import { t } from 'i18next';
import { useState } from 'react';

import { useTool } from '@/components/tool/useTool';
import { showSnackbar } from '@/components/ui/Snackbar';
import { CARD_ASPECT_RATIO, isCardShaped } from '@/domain/cardLayout';
import type { SizeLimit } from '@/domain/compressGoal';
import { FULL_CROP, type Crop } from '@/domain/crop';
import type { ImageSource, Source } from '@/domain/files';
import type { CardFile } from '@/operations/idCard/writeCardPage';
import { cropSource } from '@/operations/photo/cropSource';

/** The width of the Large layout at about 300 DPI. */
const MAX_SIDE_PX = 2400;

const SIDE_NAMES = ['front', 'back'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

/** The aspect ratio of the crop frame. A document that is no standard card has a free one. */
export const FRAME_RATIOS = {
  wide: CARD_ASPECT_RATIO,
  tall: 1 / CARD_ASPECT_RATIO,
  free: undefined,
};
export type FrameShape = keyof typeof FRAME_RATIOS;

/** Where a side is cut from. */
export interface SideInput {
  name: SideName;
  source: Source;
  pageIndex: number;
  shape: FrameShape;
  crop?: Crop;
}

export interface CardSide extends SideInput {
  image: ImageSource;
}

export type CardSides = ReturnType<typeof useCardSides>;

/** The two sides of a card: how each is picked and cropped. */
export function useCardSides() {
  const [sides, setSides] = useState<Partial<Record<SideName, CardSide>>>({});
  const [cropInput, setCropInput] = useState<SideInput>();
  /** The second file that the tool opened with, until the front is cropped. */
  const [pendingBack, setPendingBack] = useState<Source>();
  const [isAtLayout, setIsAtLayout] = useState(false);
  const tool = useTool<{ file: CardFile; limit?: SizeLimit }>({
    picksOnOpen: false,
    onSources([source, backSource]) {
      setCropInput({ name: 'front', source, pageIndex: 0, shape: 'wide' });
      setPendingBack(backSource);
    },
  });

  /** The previous picture of a retaken side stays until the new one is cropped. */
  async function applyCrop(input: SideInput, crop: Crop) {
    setCropInput({ ...input, crop });
    const [image] =
      (await tool.prepareSources(async (context) => [
        await cropSource({ ...input, crop, maxSidePx: MAX_SIDE_PX }, context),
      ])) ?? [];
    if (image?.kind !== 'image') return;
    setSides((current) => ({ ...current, [input.name]: { ...input, crop, image } }));
    const { shape } = input;
    setCropInput(pendingBack && { name: 'back', source: pendingBack, pageIndex: 0, shape });
    setPendingBack(undefined);
    if (input.name === 'back' && !sides.back) setIsAtLayout(true);
  }

  return {
    tool,
    sides,
    /** Front first. */
    sideList: SIDE_NAMES.flatMap((name) => sides[name] ?? []),
    cropInput,
    setCropInput,
    applyCrop,
    isAtLayout,
    setIsAtLayout,
    async pickSide(name: SideName) {
      const pick = await tool.pick({ title: t(`idCard.${name}.add`) });
      const [source] = pick ? await tool.importPicked(pick.files) : [];
      if (!source) return;
      const input = { name, source, pageIndex: 0 };
      if (pick?.picker === 'scanner' && source.kind === 'image' && isCardShaped(source)) {
        await applyCrop({ ...input, shape: 'free' }, FULL_CROP);
      } else {
        setCropInput({ ...input, shape: sides.front?.shape ?? 'wide' });
      }
    },
    /** For a photocopy or a downloaded card that has both sides in one file. */
    cropBackFromFront({ source, pageIndex, shape }: CardSide) {
      setCropInput({ name: 'back', source, pageIndex, shape });
    },
    removeBack() {
      setSides({ front: sides.front });
      const restoreBack = () => setSides((current) => ({ back: sides.back, ...current }));
      showSnackbar({
        message: t('idCard.backRemoved'),
        action: { label: t('common.undo'), onPress: restoreBack },
      });
    },
  };
}
