import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { ACCENTS, SPACING } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const TILE_GAP = 10;

interface TileProps {
  icon: IconName;
  accent: string;
  title: string;
  onPress(): void;
}

function HeroTile({ icon, accent, title, subtitle, onPress }: TileProps & { subtitle: string }) {
  return (
    <PressableCard aria-label={title} onPress={onPress} style={styles.hero}>
      <IconTile name={icon} accent={accent} size={56} />
      <Column>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
    </PressableCard>
  );
}

function WideTile({ icon, accent, title, onPress }: TileProps) {
  return (
    <PressableCard onPress={onPress} style={styles.wide}>
      <IconTile name={icon} accent={accent} />
      <Text variant="label" style={styles.wideTitle}>
        {title}
      </Text>
    </PressableCard>
  );
}

function SmallTile({ icon, accent, title, onPress }: TileProps) {
  return (
    <PressableCard onPress={onPress} style={styles.small}>
      <IconTile name={icon} accent={accent} />
      <Text variant="tag" centered>
        {title}
      </Text>
    </PressableCard>
  );
}

export function ToolGrid() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getTileProps = (toolId: ToolId): TileProps => ({
    icon: TOOLS[toolId].icon,
    accent: TOOLS[toolId].accent,
    title: t(`tools.${toolId}.title`),
    onPress: () => navigation.navigate(toolId),
  });
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <View style={styles.half}>
          <HeroTile {...getTileProps('compress')} subtitle={t('home.compressHint')} />
        </View>
        <View style={[styles.half, styles.column]}>
          <WideTile {...getTileProps('photo')} />
          <WideTile {...getTileProps('idCard')} />
        </View>
      </View>
      <View style={styles.row}>
        <SmallTile {...getTileProps('scan')} />
        <SmallTile
          icon="file-pdf-box"
          accent={ACCENTS.red}
          title={t('home.pdfTools')}
          onPress={() => navigation.navigate('tabs', { screen: 'pdfTools' })}
        />
        <SmallTile {...getTileProps('qrReader')} />
        <SmallTile {...getTileProps('copyText')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  half: { flex: 1 },
  hero: { flexGrow: 1, justifyContent: 'space-between' },
  wide: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
  },
  wideTitle: { flex: 1 },
  small: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
});
