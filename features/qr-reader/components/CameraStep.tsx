import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Barcode } from '@/services/recognition';

import { useCameraPermission } from '../hooks/useCameraPermission';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

function Viewfinder() {
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {CORNER_ROTATIONS.map((rotate) => (
        <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

export function CameraStep({
  onBarcode,
  onPickPhoto,
}: {
  onBarcode(barcode: Barcode): void;
  onPickPhoto(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { barcodes, system } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const screenProps = {
    header: <ToolHeader />,
    footer: (
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('qrReader.pickPhoto')}
        onPress={onPickPhoto}
      />
    ),
  };

  if (permission === 'denied') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="camera-outline"
          title={t('errors.cameraPermissionDenied.title')}
          message={t('errors.cameraPermissionDenied.message')}
        >
          <Button
            label={t('common.openSettings')}
            onPress={() => system.openAppSettings().catch(showErrorSnackbar)}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title={t('errors.cameraUnavailable.title')}
          message={t('errors.cameraUnavailable.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isScrollable={false}>
      <View style={styles.frame}>
        {permission === 'granted' && isFocused && (
          <barcodes.Camera
            style={StyleSheet.absoluteFill}
            isTorchOn={isTorchOn}
            onBarcode={onBarcode}
            onError={() => setHasFailed(true)}
          />
        )}
        <Viewfinder />
        <Text variant="row" color="white" centered style={styles.hint}>
          {t('qrReader.hint')}
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'qrReader.torchOff' : 'qrReader.torchOn')}
          overlay="onPicture"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: OVERLAYS.viewer,
    overflow: 'hidden',
  },
  viewfinder: { width: '66%', aspectRatio: 1 },
  corner: {
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.header,
    borderColor: colors.white,
  },
  hint: {
    position: 'absolute',
    bottom: SPACING.lg,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.header,
    backgroundColor: OVERLAYS.onPicture,
  },
  torch: { position: 'absolute', top: SPACING.md, right: SPACING.md },
}));
