import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { showSheet } from './showSheet';
import { Text } from './Text';

interface DialogContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The label of the button that dismisses. Defaults to Cancel. */
  dismissLabel?: string;
}

interface DialogAction<Value> extends Pick<ButtonProps, 'label' | 'variant'> {
  value: Value;
}

/** Resolves to the value of the pressed action, or to undefined when dismissed. */
export function showDialog<Value>(content: DialogContent & { actions: DialogAction<Value>[] }) {
  const { icon, tone, title, message, actions, dismissLabel = t('common.cancel') } = content;
  return showSheet<Value>((close) => (
    <Sheet
      onDismiss={close}
      footer={
        <>
          {actions.map(({ label, variant, value }) => (
            <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
          ))}
          <Button
            label={dismissLabel}
            variant={actions.length > 0 ? 'text' : 'primary'}
            onPress={close}
          />
        </>
      }
    >
      <Column gap="sm" style={styles.dialog}>
        <IconTile name={icon} tone={tone} size={84} isRound />
        <Text variant="header" role="heading" centered style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" centered>
          {message}
        </Text>
      </Column>
    </Sheet>
  ));
}

/** With tone `error`, the confirm button is styled as destructive. */
export async function confirmAction(content: DialogContent & { confirmLabel: string }) {
  const variant = content.tone === 'error' ? 'danger' : 'primary';
  const actions = [{ label: content.confirmLabel, variant, value: true } as const];
  return (await showDialog({ ...content, actions })) ?? false;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    icon: 'file-remove-outline',
    tone: 'error',
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    dismissLabel: t('common.discard.dismiss'),
  });
}

export interface MenuOption<Value> {
  value: Value;
  icon: IconName;
  accent?: string;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

interface MenuRowProps<Value> {
  option: MenuOption<Value>;
  onSelect(value: Value): void;
}

export function MenuRow<Value>({ option, onSelect }: MenuRowProps<Value>) {
  const { value, icon, accent, tone, title, subtitle } = option;
  return (
    <ListRow
      isInset
      title={title}
      subtitle={subtitle}
      leading={<IconTile name={icon} accent={accent} tone={tone} />}
      onPress={() => onSelect(value)}
    />
  );
}

/** A sheet of options. Resolves to the chosen value, or to undefined when dismissed. */
export function showMenu<Value>(menu: {
  title: string;
  subtitle?: string;
  /** Shown above the options. */
  summary?: ReactNode;
  options: MenuOption<Value>[];
}) {
  return showSheet<Value>((close) => (
    <Sheet title={menu.title} subtitle={menu.subtitle} onDismiss={close}>
      {menu.summary}
      {menu.options.map((option) => (
        <MenuRow key={option.title} option={option} onSelect={close} />
      ))}
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  dialog: { alignItems: 'center' },
  title: { marginTop: SPACING.sm },
});
