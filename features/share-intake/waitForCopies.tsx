import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IncomingShare } from '@/services/sharing';

const PROGRESS_DELAY_MS = 300;

function CopyProgressSheet({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet onDismiss={onDismiss}>
      <Column gap="lg" style={styles.content}>
        <ActivityIndicator size="large" color={colors.primary} />
        <Text variant="title" aria-live="polite" centered>
          {t('shareIntake.receiving')}
        </Text>
      </Column>
    </Sheet>
  );
}

/** Shows progress during a slow copy, as from cloud storage. Dismissing it does not stop the copy. */
export async function waitForCopies(pendingShare: Promise<IncomingShare>): Promise<IncomingShare> {
  const timer = setTimeout(() => {
    void showSheet((close) => {
      void pendingShare.then(() => close());
      return <CopyProgressSheet onDismiss={close} />;
    });
  }, PROGRESS_DELAY_MS);
  const share = await pendingShare;
  clearTimeout(timer);
  return share;
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.xl } });
