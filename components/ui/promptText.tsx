import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { confirmDiscard } from './dialogs';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { showSheet, type CloseSheet } from './showSheet';
import { PasswordField, TextField, type TextFieldProps } from './TextField';

interface TextPrompt extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'multiline' | 'keyboardType' | 'maxLength'
> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialText?: string;
  isPassword?: boolean;
  /** Returns the error to show at the field, or undefined to accept `text`. Must not reject. */
  validate?(text: string): string | undefined | Promise<string | undefined>;
}

function TextPromptSheet({ prompt, close }: { prompt: TextPrompt; close: CloseSheet<string> }) {
  const {
    title,
    subtitle,
    submitLabel,
    initialText = '',
    isPassword,
    validate,
    ...fieldProps
  } = prompt;
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isValidating, setIsValidating] = useState(false);
  const Field = isPassword ? PasswordField : TextField;

  async function submitText() {
    if (isValidating) return;
    setIsValidating(true);
    const validationError = await validate?.(text);
    setIsValidating(false);
    if (validationError) setError(validationError);
    else close(text);
  }

  /** Back, a drag or a tap outside can be accidental, unlike Cancel. */
  async function dismissSheet() {
    if (isPassword || text === initialText || (await confirmDiscard())) close();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onDismiss={dismissSheet}
      footer={
        <Row gap="sm">
          <Button fill variant="secondary" label={t('common.cancel')} onPress={close} />
          <Button fill label={submitLabel} isBusy={isValidating} onPress={submitText} />
        </Row>
      }
    >
      <Field
        {...fieldProps}
        autoFocus
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}

/** A sheet with one field. Resolves to the accepted text, or to undefined when dismissed. */
export function promptText(prompt: TextPrompt): Promise<string | undefined> {
  return showSheet<string>((close) => <TextPromptSheet prompt={prompt} close={close} />);
}
