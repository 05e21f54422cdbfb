import { t } from 'i18next';

import { promptText } from '@/components/ui/promptText';
import { findProfileNameError } from '@/domain/profileNames';
import { MAX_PROFILE_NAME_LENGTH } from '@/domain/records';

interface NamePrompt {
  title: string;
  submitLabel: string;
  initialText?: string;
  hint?: string;
}

export function promptProfileName(prompt: NamePrompt, otherNames: string[]) {
  return promptText({
    ...prompt,
    label: t('profiles.name'),
    validate(text) {
      const error = findProfileNameError(text, otherNames);
      return error && t(`profiles.errors.${error}`, { maximum: MAX_PROFILE_NAME_LENGTH });
    },
  });
}
