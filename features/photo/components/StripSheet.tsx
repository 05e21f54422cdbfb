import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { TextField } from '@/components/ui/TextField';
import {
  formatStripDate,
  MAX_STRIP_DATE_LENGTH,
  MAX_STRIP_NAME_LENGTH,
  type PhotoStrip,
} from '@/domain/photoStrip';

interface StripSheetProps {
  initialStrip: PhotoStrip;
  onClose(strip?: PhotoStrip): void;
}

function StripSheet({ initialStrip, onClose }: StripSheetProps) {
  const { t } = useTranslation();
  const [strip, setStrip] = useState(initialStrip);
  const submit = () => onClose(strip);
  return (
    <Sheet
      title={t('photo.strip.title')}
      subtitle={t('photo.strip.hint')}
      // A dismissal keeps what was typed.
      onDismiss={() => onClose(strip === initialStrip ? undefined : strip)}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <TextField
        autoFocus
        label={t('photo.strip.name')}
        autoCapitalize="words"
        maxLength={MAX_STRIP_NAME_LENGTH}
        value={strip.name}
        onChangeText={(name) => setStrip({ ...strip, name })}
        onSubmitEditing={submit}
      />
      <TextField
        label={t('photo.strip.date')}
        maxLength={MAX_STRIP_DATE_LENGTH}
        value={strip.date}
        onChangeText={(date) => setStrip({ ...strip, date })}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

/** Starts from `strip`, or from today's date. Resolves to undefined when dismissed unchanged. */
export function promptStrip(strip: PhotoStrip | undefined): Promise<PhotoStrip | undefined> {
  const initialStrip = strip ?? { name: '', date: formatStripDate(new Date()) };
  return showSheet((close) => <StripSheet initialStrip={initialStrip} onClose={close} />);
}
