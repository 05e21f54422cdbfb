import { t } from 'i18next';

import { showDialog, showMenu, type MenuOption } from '@/components/ui/dialogs';
import type { FileDisposition } from '@/operations/profiles';

export function chooseProfileAction(name: string, isDefault: boolean) {
  const options: MenuOption<'rename' | 'delete'>[] = [
    { value: 'rename', icon: 'pencil-outline', title: t('common.rename') },
    { value: 'delete', icon: 'trash-can-outline', tone: 'error', title: t('common.delete') },
  ];
  return showMenu({
    title: name,
    subtitle: isDefault ? t('profiles.defaultStays') : undefined,
    options: options.filter(({ value }) => !isDefault || value !== 'delete'),
  });
}

/** Confirms a profile's deletion. Resolves to undefined when dismissed. */
export function chooseFileDisposition(name: string, fileCount: number, defaultName: string) {
  const hasFiles = fileCount > 0;
  const moveAction = {
    value: 'moveToDefault',
    label: t('profiles.deletion.move', { name: defaultName }),
  } as const;
  const deleteAction = {
    value: 'delete',
    variant: 'danger',
    label: t(hasFiles ? 'profiles.deletion.deleteFiles' : 'profiles.deletion.confirm'),
  } as const;
  return showDialog<FileDisposition>({
    icon: 'account-remove-outline',
    tone: 'error',
    title: t('profiles.deletion.title', { name }),
    message: hasFiles
      ? t('profiles.deletion.withFiles', { count: fileCount })
      : t('profiles.deletion.withoutFiles'),
    actions: hasFiles ? [moveAction, deleteAction] : [deleteAction],
  });
}
