import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageViewer } from '@/components/files/PageViewer';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showSheet, useIsSheetVisible } from '@/components/ui/showSheet';
import { Text } from '@/components/ui/Text';
import { OVERLAYS, SPACING } from '@/constants/theme';
import type { Source } from '@/domain/files';
import type { PreviewFile } from '@/hooks/usePreview';

export interface FullScreenPreviewOptions {
  /** A result, or a source with its page count. */
  result: PreviewFile & { name: string; pageCount: number };
  /** An input with the same pages as `result`, to compare with. */
  original?: Source;
  pageIndex?: number;
}

function FullScreenPreview({
  result,
  original,
  pageIndex,
  onClose,
}: FullScreenPreviewOptions & { onClose(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isVisible = useIsSheetVisible();
  const [showsOriginal, setShowsOriginal] = useState(false);
  return (
    <Modal
      visible={isVisible}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="light" />
        <NavigationBar style="light" />
        <Row style={styles.bar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            overlay="onGradient"
            onPress={onClose}
          />
          {original ? (
            <SegmentedControl
              label={t('result.compare')}
              choices={[
                { value: true, label: t('result.before') },
                { value: false, label: t('result.after') },
              ]}
              value={showsOriginal}
              onChange={setShowsOriginal}
              style={styles.fill}
            />
          ) : (
            <Text
              variant="row"
              color="white"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.fill}
            >
              {result.name}
            </Text>
          )}
        </Row>
        <PageViewer
          file={showsOriginal && original ? original : result}
          pageCount={result.pageCount}
          initialPageIndex={pageIndex}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

export function showFullScreenPreview(options: FullScreenPreviewOptions): void {
  void showSheet((close) => <FullScreenPreview {...options} onClose={() => close()} />);
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAYS.viewer },
  bar: { padding: SPACING.md },
  fill: { flex: 1 },
});
