import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/TextField';
import type { PdfSource } from '@/domain/files';
import {
  MIN_PASSWORD_LENGTH,
  validateNewPassword,
  type NewPasswordError,
} from '@/domain/pdfPassword';
import { lockPdf } from '@/operations/pdf/editTools';

export function LockScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const [texts, setTexts] = useState({ password: '', confirmation: '' });
  const [error, setError] = useState<NewPasswordError>();

  function getFieldProps(field: NewPasswordError['field']) {
    return {
      label: t(`pdfTools.lock.${field}`),
      value: texts[field],
      error:
        error?.field === field
          ? t(`pdfTools.lock.errors.${error.code}`, { minimum: MIN_PASSWORD_LENGTH })
          : undefined,
      onChangeText(text: string) {
        setTexts((current) => ({ ...current, [field]: text }));
        setError(undefined);
      },
    };
  }

  function runLock(pdf: PdfSource) {
    const passwordError = validateNewPassword(texts.password, texts.confirmation);
    setError(passwordError);
    if (!passwordError) void tool.confirmAndRun((context) => lockPdf(pdf, texts.password, context));
  }

  function renderOptions(pdf: PdfSource) {
    return (
      <OptionsScreen onRun={() => runLock(pdf)}>
        <SourceCard source={pdf} onChange={tool.pickSources} />
        {pdf.password && <Notice tone="primary" message={t('pdfTools.lock.replacesPassword')} />}
        <Card>
          <PasswordField
            {...getFieldProps('password')}
            hint={t('pdfTools.lock.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
          />
          <PasswordField {...getFieldProps('confirmation')} onSubmitEditing={() => runLock(pdf)} />
        </Card>
        <Notice icon="key-outline" message={t('pdfTools.lock.notRecoverable')} />
        <Notice message={t('pdfTools.lock.formsRefuse')} />
      </OptionsScreen>
    );
  }

  return (
    <PdfToolFlow
      tool={tool}
      hasEdits={texts.password !== ''}
      successMessage={t('pdfTools.lock.done')}
    >
      {tool.pdf && renderOptions(tool.pdf)}
    </PdfToolFlow>
  );
}
