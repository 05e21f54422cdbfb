import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const ICON_FONT = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  /** A solid fill behind a white glyph. Without it the tile is tinted with `tone`. */
  accent?: string;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ name, size = 40, accent, tone = 'primary', isRound }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accent ?? colors[`${tone}Tint`],
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={accent ? 'white' : tone} />
    </View>
  );
}
