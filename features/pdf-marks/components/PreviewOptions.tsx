import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { SPACING } from '@/constants/theme';
import type { PdfSource } from '@/domain/files';

import type { PageViewport } from '../pageViewport';
import { PagePreview } from './PagePreview';

/** In less height, as on a small phone with the keyboard open, only the options are shown. */
const MIN_HEIGHT_WITH_PREVIEW = 280;

interface PreviewOptionsProps {
  pdf: PdfSource;
  onChangeSource(): void;
  onRun(): void;
  renderOverlay(viewport: PageViewport, pageIndex: number): ReactNode;
  /** The option cards. */
  children: ReactNode;
}

/** An options step whose live preview stays in view while the options scroll. */
export function PreviewOptions(props: PreviewOptionsProps) {
  const { pdf, onChangeSource, onRun, renderOverlay, children } = props;
  const [pageIndex, setPageIndex] = useState(0);
  const [hasPreview, setHasPreview] = useState(true);
  return (
    <OptionsScreen isScrollable={false} onRun={onRun}>
      <View
        style={styles.body}
        onLayout={(event) =>
          setHasPreview(event.nativeEvent.layout.height >= MIN_HEIGHT_WITH_PREVIEW)
        }
      >
        {hasPreview && (
          <View style={styles.preview}>
            <PagePreview
              pdf={pdf}
              pageIndex={pageIndex}
              onPageChange={setPageIndex}
              renderOverlay={(viewport) => renderOverlay(viewport, pageIndex)}
            />
          </View>
        )}
        <View style={styles.options}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
            {children}
            <SourceCard source={pdf} onChange={onChangeSource} />
          </ScrollView>
        </View>
      </View>
    </OptionsScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingTop: SPACING.md },
  preview: { flex: 1, marginHorizontal: SPACING.lg },
  options: { flex: 1 },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
