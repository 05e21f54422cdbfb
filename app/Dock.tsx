import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { TabParamList } from '@/constants/routes';
import { DOCK, MIN_TOUCH_SIZE, RADII, SPACING, SPRINGS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  home: 'home-outline',
  pdfTools: 'wrench-outline',
  library: 'bookshelf',
  kits: 'clipboard-check-outline',
};
const CAPSULES: TabName[][] = [['home', 'pdfTools', 'library'], ['kits']];
const LABEL_OFFSET = 42;
const LABEL_END_PADDING = 16;
const MAX_LABEL_WIDTH = 120;

function DockTab({
  name,
  isActive,
  onPress,
}: {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const label = t(`tabs.${name}`);
  const extraWidth = LABEL_OFFSET + labelWidth + LABEL_END_PADDING - MIN_TOUCH_SIZE;
  const activation = useDerivedValue(() => withSpring(isActive ? 1 : 0, SPRINGS.dock));
  const widthStyle = useAnimatedStyle(() => ({
    width: MIN_TOUCH_SIZE + extraWidth * activation.get(),
  }));
  return (
    <SpringPressable role="tab" aria-label={label} aria-selected={isActive} onPress={onPress}>
      <Animated.View style={[styles.tab, widthStyle]}>
        {isActive && <Gradient style={StyleSheet.absoluteFill} />}
        <View style={styles.icon}>
          <Icon name={TAB_ICONS[name]} size={24} color={isActive ? 'white' : 'text'} />
        </View>
        <View aria-hidden style={[styles.label, !isActive && styles.hidden]}>
          <Text
            variant="label"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}
          >
            {label}
          </Text>
        </View>
      </Animated.View>
    </SpringPressable>
  );
}

/** The tab bar: two floating capsules. Screens clear it with `useBottomClearance`. */
export function Dock({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const activeName = state.routes[state.index].name;
  return (
    <>
      {/* Fades out the content that scrolls between and below the capsules. */}
      <Gradient
        pointerEvents="none"
        colors={[`${background}00`, `${background}F2`, background]}
        locations={[0, 0.35, 1]}
        end={{ x: 0, y: 1 }}
        style={[styles.fade, { height: insets.bottom + DOCK.margin + DOCK.height + SPACING.md }]}
      />
      <View
        role="tablist"
        pointerEvents="box-none"
        style={[styles.dock, { bottom: insets.bottom + DOCK.margin }]}
      >
        {CAPSULES.map((names) => (
          <View key={names[0]} style={styles.capsule}>
            {names.map((name) => (
              <DockTab
                key={name}
                name={name}
                isActive={name === activeName}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  dock: {
    position: 'absolute',
    left: DOCK.margin,
    right: DOCK.margin,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  capsule: {
    height: DOCK.height,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 6px 16px rgba(15, 23, 42, 0.14)',
  },
  tab: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  label: {
    position: 'absolute',
    left: LABEL_OFFSET,
    width: MAX_LABEL_WIDTH,
    alignItems: 'flex-start',
  },
  hidden: { opacity: 0 },
}));
