import { useTranslation } from 'react-i18next';

import { SkeletonRows } from '@/components/files/SkeletonRows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { fileRecords } from '@/stores/fileRecords';

interface LibraryEmptyStateProps {
  /** Whether the profile has files, all of which the search or the filter hides. */
  hasFiles: boolean;
  onShowAll(): void;
}

export function LibraryEmptyState({ hasFiles, onShowAll }: LibraryEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLoading = fileRecords.useStore((state) => state.isLoading);
  if (isLoading) return <SkeletonRows />;
  const state = hasFiles ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={hasFiles ? 'file-search-outline' : 'bookshelf'}
      title={t(`library.${state}.title`)}
      message={t(`library.${state}.message`)}
    >
      <Button
        variant={hasFiles ? 'secondary' : 'primary'}
        label={t(`library.${state}.action`)}
        onPress={hasFiles ? onShowAll : () => navigation.navigate('tabs', { screen: 'home' })}
      />
    </EmptyState>
  );
}
