import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';

interface SignStepProps {
  name: 'draw' | 'place' | 'review';
  /** The footer's button. */
  action: ButtonProps;
  headerActions?: ReactNode;
  /** They do not scroll: one of them takes the free height. */
  children: ReactNode;
}

export function SignStep({ name, action, headerActions, children }: SignStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      header={<ToolHeader subtitle={t(`pdfMarks.sign.steps.${name}`)} actions={headerActions} />}
      footer={<Button trailingIcon="arrow-right" {...action} />}
    >
      <Column fill gap="sm" style={styles.content}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
