import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { SPACING } from '@/constants/theme';
import type { PdfSource } from '@/domain/files';

import type { PageViewport } from '../pageViewport';
import { PagePreview } from './PagePreview';

/** With the keyboard open, the preview shrinks so that a field and its error keep this height. */
const MIN_OPTIONS_HEIGHT = 140;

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
  return (
    <OptionsScreen isScrollable={false} onRun={onRun}>
      <View style={styles.preview}>
        <PagePreview
          pdf={pdf}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          renderOverlay={(viewport) => renderOverlay(viewport, pageIndex)}
        />
      </View>
      <View style={styles.options}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
          {children}
          <SourceCard source={pdf} onChange={onChangeSource} />
        </ScrollView>
      </View>
    </OptionsScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  options: { flex: 1, minHeight: MIN_OPTIONS_HEIGHT },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
