import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, SPACING } from '@/constants/theme';
import type { ResultFile, Source } from '@/domain/files';
import { clamp } from '@/domain/geometry';
import { usePreview } from '@/hooks/usePreview';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { showFullScreenPreview } from './showFullScreenPreview';

const PREVIEW_SIDE_PX = 1400;
const PREVIEW_HEIGHT = 300;
const DRAG_THRESHOLD = 4;

function PreviewImage({
  uri,
  isComparison,
  width,
}: {
  uri: string;
  isComparison: boolean;
  width: number;
}) {
  return (
    <Image
      source={{ uri }}
      contentFit={isComparison ? 'cover' : 'contain'}
      contentPosition={isComparison ? 'top center' : 'center'}
      cachePolicy="none"
      style={{ width, height: '100%' }}
    />
  );
}

/** Covers the result with the original, up to a divider that the user drags. */
function OriginalOverlay({ original, width }: { original: Source; width: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = usePreview(original, 0, PREVIEW_SIDE_PX);
  const position = useSharedValue(0.5);
  const dragGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: (event) => position.set(clamp(position.get() + event.changeX / width, 0.04, 0.96)),
  });
  const clipStyle = useAnimatedStyle(() => ({ width: position.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    left: position.get() * width - MIN_TOUCH_SIZE / 2,
  }));
  if (preview.status !== 'ready') return null;
  return (
    <>
      <Animated.View pointerEvents="none" style={[styles.clip, clipStyle]}>
        <PreviewImage uri={preview.uri} isComparison width={width} />
      </Animated.View>
      <View pointerEvents="none" style={styles.labels}>
        {[t('result.before'), t('result.after')].map((label) => (
          <Text key={label} variant="tag" color="white" style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View testID="compare-divider" style={[styles.divider, dividerStyle]}>
          <View style={styles.dividerLine} />
          <View style={styles.dividerHandle}>
            <Icon name="arrow-left-right" color="selected" />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

/** The first page of a result, compared with `original` when given. A tap opens it full screen. */
export function ResultPreview({ result, original }: { result: ResultFile; original?: Source }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const preview = usePreview(result, 0, PREVIEW_SIDE_PX);
  const openFullScreen = () => showFullScreenPreview({ result, original });
  const height =
    preview.status === 'ready' && width > 0
      ? clamp((width * preview.height) / preview.width, PREVIEW_HEIGHT / 2, PREVIEW_HEIGHT)
      : PREVIEW_HEIGHT;
  // A button on a short picture, such as a signature, would hide part of it.
  const isShort = height < PREVIEW_HEIGHT;
  return (
    <View style={styles.frame}>
      <View
        style={[styles.content, { height }]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {preview.status === 'loading' && <ActivityIndicator color={colors.primary} />}
        {preview.status === 'failed' && (
          <Text color="secondaryText">{t('result.previewFailed')}</Text>
        )}
        {preview.status === 'ready' && (
          <>
            <Pressable
              testID="result-preview"
              accessible={false}
              onPress={openFullScreen}
              style={StyleSheet.absoluteFill}
            >
              <PreviewImage uri={preview.uri} isComparison={!!original} width={width} />
            </Pressable>
            {original && <OriginalOverlay original={original} width={width} />}
            {!isShort && (
              <IconButton
                icon="magnify-plus-outline"
                label={t('result.openPreview')}
                overlay="onPicture"
                onPress={openFullScreen}
                style={styles.zoom}
              />
            )}
          </>
        )}
      </View>
      {isShort && (
        <Button
          variant="text"
          icon="magnify-plus-outline"
          label={t('result.openPreview')}
          onPress={openFullScreen}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  content: { alignItems: 'center', justifyContent: 'center' },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  labels: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: OVERLAYS.onPicture,
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dividerLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.white },
  dividerHandle: {
    padding: 9,
    borderRadius: RADII.round,
    backgroundColor: colors.white,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  zoom: { position: 'absolute', right: 10, bottom: 10 },
}));
