import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const CARD_GAP = 10;

const TOOL_GROUPS = [
  { id: 'pages', toolIds: ['merge', 'split', 'organize', 'pageNumbers'] },
  { id: 'convert', toolIds: ['imagesToPdf', 'pdfToJpg'] },
  { id: 'mark', toolIds: ['sign', 'watermark'] },
  { id: 'protect', toolIds: ['lock', 'unlock'] },
] as const;

function ToolCard({ toolId }: { toolId: ToolId }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`tools.${toolId}.title`);
  const subtitle = t(`tools.${toolId}.subtitle`);
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate(toolId)}
      style={styles.card}
    >
      <IconTile name={TOOLS[toolId].icon} accent={TOOLS[toolId].accent} size={36} />
      <Column fill>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
    </PressableCard>
  );
}

export function PdfToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header isTab title={t('home.pdfTools')} subtitle={t('pdfTools.subtitle')} />}>
      {TOOL_GROUPS.map(({ id, toolIds }) => (
        <Column key={id} gap="sm">
          <Text variant="title" role="heading" style={styles.groupTitle}>
            {t(`pdfTools.groups.${id}`)}
          </Text>
          <Row wrap style={styles.grid}>
            {toolIds.map((toolId) => (
              <ToolCard key={toolId} toolId={toolId} />
            ))}
          </Row>
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: 2 },
  grid: { alignItems: 'stretch', gap: CARD_GAP },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 2,
  },
});
