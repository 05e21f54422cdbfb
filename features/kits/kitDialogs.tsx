import { t } from 'i18next';

import { confirmAction, showDialog, showMenu, type MenuOption } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/Notice';
import { promptText } from '@/components/ui/promptText';
import { ACCENTS } from '@/constants/theme';
import type { SizeLimit } from '@/domain/compressGoal';
import type { ResultFile } from '@/domain/files';
import { formatLimit, formatSize } from '@/domain/formatSize';
import { MAX_KIT_NOTE_LENGTH, MAX_KIT_TITLE_LENGTH, type FormKit } from '@/domain/kit';
import type { KitExport, SlotState } from '@/domain/kitStatus';
import { canShareAsZip } from '@/operations/kits/exportKit';
import type { ShareTarget } from '@/operations/shareFiles';

import { describeSlotRule, explainProblem } from './describeKit';

export type SlotAction =
  'fix' | 'recheck' | 'view' | 'make' | 'choose' | 'clear' | 'edit' | 'remove';

const ACTIONS_BY_STATUS: Record<SlotState['status'], SlotAction[]> = {
  empty: ['make', 'choose', 'edit', 'remove'],
  checking: ['view', 'make', 'choose', 'edit', 'clear'],
  ready: ['view', 'make', 'choose', 'edit', 'clear'],
  refused: ['fix', 'view', 'make', 'choose', 'edit', 'clear'],
  unreadable: ['recheck', 'make', 'choose', 'edit', 'clear'],
};

/** Asks for the title of a new kit, or for a new title of `kit`. */
export async function promptKitTitle(kit?: FormKit): Promise<string | undefined> {
  const text = await promptText({
    title: t(kit ? 'common.rename' : 'kits.new'),
    label: t('kits.name'),
    placeholder: t('kits.namePlaceholder'),
    submitLabel: t(kit ? 'kits.save' : 'kits.create'),
    initialText: kit?.title,
    maxLength: MAX_KIT_TITLE_LENGTH,
    validate: (candidate) => (candidate.trim() ? undefined : t('kits.nameEmpty')),
  });
  return text?.trim();
}

export async function promptKitNote(kit: FormKit): Promise<string | undefined> {
  const text = await promptText({
    title: kit.title,
    label: t('kits.note'),
    placeholder: t('kits.notePlaceholder'),
    submitLabel: t('kits.save'),
    initialText: kit.note,
    maxLength: MAX_KIT_NOTE_LENGTH,
    multiline: true,
  });
  return text?.trim();
}

export function chooseKitAction(kit: FormKit) {
  return showMenu<'rename' | 'delete'>({
    title: kit.title,
    options: [
      { value: 'rename', icon: 'pencil-outline', title: t('common.rename') },
      { value: 'delete', icon: 'trash-can-outline', tone: 'error', title: t('kits.delete.action') },
    ],
  });
}

export function confirmKitDeletion({ title }: FormKit): Promise<boolean> {
  return confirmAction({
    icon: 'trash-can-outline',
    tone: 'error',
    title: t('kits.delete.title', { title }),
    message: t('kits.delete.message'),
    confirmLabel: t('common.delete'),
  });
}

function renderProblems(state: SlotState) {
  if (state.status === 'unreadable') {
    const title = t(`errors.${state.errorCode}.title`);
    return <Notice tone="error" title={title} message={t(`errors.${state.errorCode}.message`)} />;
  }
  if (state.status !== 'refused') return undefined;
  const { problems, facts, slot } = state;
  const reasons = problems.map((problem) => explainProblem(t, problem, facts, slot.rule));
  return <Notice tone="warning" message={reasons.join('\n')} />;
}

export function chooseSlotAction(state: SlotState) {
  const options: Record<SlotAction, Omit<MenuOption<SlotAction>, 'value'>> = {
    fix: {
      icon: 'auto-fix',
      tone: 'warning',
      title: t('kits.slot.fix'),
      subtitle: t('kits.slot.fixHint'),
    },
    recheck: { icon: 'refresh', title: t('common.retry') },
    view: { icon: 'eye-outline', title: t('kits.slot.view'), subtitle: state.record?.name },
    make: {
      icon: 'camera-plus-outline',
      title: t('kits.slot.make'),
      subtitle: t('kits.slot.makeHint'),
    },
    choose: { icon: 'bookshelf', title: t('kits.slot.choose') },
    edit: { icon: 'tune-variant', title: t('kits.slot.edit') },
    clear: { icon: 'close', title: t('kits.slot.clear'), subtitle: t('kits.slot.clearHint') },
    remove: { icon: 'trash-can-outline', tone: 'error', title: t('kits.slot.remove') },
  };
  return showMenu({
    title: state.slot.label,
    subtitle: describeSlotRule(t, state.slot.rule),
    summary: renderProblems(state),
    options: ACTIONS_BY_STATUS[state.status].map((value) => ({ value, ...options[value] })),
  });
}

/** Explains a Fix whose smallest readable result is over the limit. */
export function chooseOverLimitAction(result: ResultFile, limit: SizeLimit) {
  const edit = { value: 'edit', label: t('kits.slot.edit'), variant: 'secondary' } as const;
  const removePages = { value: 'removePages', label: t('result.over.removePages') } as const;
  return showDialog<'edit' | 'removePages'>({
    icon: 'alert-outline',
    tone: 'warning',
    title: t('result.over.title'),
    message: t('kits.unfixable', {
      size: formatSize(result.sizeBytes),
      maximum: formatLimit(limit.maxKB),
    }),
    actions: result.pageCount > 1 ? [removePages, edit] : [edit],
  });
}

export function chooseShareTarget(exports: KitExport[]) {
  const options: MenuOption<ShareTarget | 'zip'>[] = [
    {
      value: 'zip',
      icon: 'folder-zip-outline',
      accent: ACCENTS.indigo,
      title: t('kits.share.zip'),
      subtitle: t('kits.share.zipHint'),
    },
    {
      value: 'sheet',
      icon: 'file-multiple-outline',
      accent: ACCENTS.blue,
      title: t('kits.share.sheet'),
      subtitle: t('kits.share.sheetHint'),
    },
    {
      value: 'whatsApp',
      icon: 'whatsapp',
      accent: ACCENTS.green,
      title: t('common.whatsApp'),
      subtitle: t('kits.share.whatsAppHint'),
    },
  ];
  return showMenu({
    title: t('common.share'),
    subtitle: t('common.fileCount', { count: exports.length }),
    options: options.filter(({ value }) => value !== 'zip' || canShareAsZip(exports)),
  });
}
