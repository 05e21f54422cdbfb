import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { SourceCard } from '@/components/tool/SourceCard';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { useCopyText } from '@/components/tool/useCopyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmDiscard } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { getFontStyle } from '@/constants/typography';
import type { Source } from '@/domain/files';
import { useBackStep } from '@/hooks/useBackStep';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

interface TextResultProps {
  recognizedText: string;
  source: Source;
  onChangeSource(): void;
  /** Returns to the page choice. Without it, Back closes the tool. */
  onBack?(): void;
}

export function TextResult({ recognizedText, source, onChangeSource, onBack }: TextResultProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const [text, setText] = useState(recognizedText);
  const [exportedText, setExportedText] = useState(recognizedText);
  const confirmLeaving = async () => text === exportedText || confirmDiscard();

  useBackStep(async (close) => {
    if (await confirmLeaving()) (onBack ?? close)();
  });

  function exportText(send: (text: string) => Promise<void>) {
    setExportedText(text);
    send(text).catch(showErrorSnackbar);
  }

  if (!recognizedText) {
    return (
      <Screen
        header={<ToolHeader subtitle={source.name} />}
        footer={<Button label={t('copyText.chooseAnother')} onPress={onChangeSource} />}
      >
        <EmptyState
          icon="text-search"
          tone="warning"
          title={t('copyText.noText')}
          message={t('errors.ocrFailed.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ToolHeader />}
      footer={
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon="share-variant-outline"
            label={t('common.share')}
            disabled={!text}
            onPress={() => exportText((value) => sharing.shareText(value))}
          />
          <Button
            fill
            icon="content-copy"
            label={t('common.copy')}
            disabled={!text}
            onPress={() => exportText(copyText)}
          />
        </Row>
      }
    >
      <SourceCard
        source={source}
        onChange={async () => (await confirmLeaving()) && onChangeSource()}
      />
      <Notice message={t('copyText.checkText')} />
      <Card style={styles.card}>
        <TextInput
          aria-label={t('copyText.text')}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCorrect={false}
          textAlignVertical="top"
          value={text}
          onChangeText={setText}
          style={[styles.input, getFontStyle('input', text)]}
        />
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  input: { flexGrow: 1, minHeight: 160, padding: 0, color: colors.text },
}));
