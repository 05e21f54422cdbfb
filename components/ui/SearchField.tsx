import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={
        query !== '' && (
          <IconButton icon="close" label={t('library.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
