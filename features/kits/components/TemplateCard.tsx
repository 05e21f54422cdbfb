import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ROW_PRESSED_SCALE, SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { KitTemplate } from '@/constants/kitTemplates';
import { ACCENTS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { describeCheckDate } from '../describeKit';
import { useOfficialSite } from '../hooks/useOfficialSite';

/** Generic glyphs: the app uses no official logo. */
const TEMPLATE_ICONS: Record<KitTemplate['id'], { name: IconName; accent: string }> = {
  ibps: { name: 'bank-outline', accent: ACCENTS.indigo },
  sbi: { name: 'bank-outline', accent: ACCENTS.blue },
  ssc: { name: 'briefcase-outline', accent: ACCENTS.amber },
  rrb: { name: 'train', accent: ACCENTS.red },
  neet: { name: 'stethoscope', accent: ACCENTS.green },
  jeeMain: { name: 'math-compass', accent: ACCENTS.cyan },
  cuet: { name: 'school-outline', accent: ACCENTS.violet },
};

export function TemplateCard({ template, onPress }: { template: KitTemplate; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const site = useOfficialSite(template.id);
  const uploads = template.slots.map(({ label }) => t(`kits.slotLabels.${label}`)).join(' · ');
  const livePhoto = template.livePhoto && t(`kits.livePhoto.${template.livePhoto}`);
  return (
    <Card isList style={styles.card}>
      <ListRow
        hasChevron
        title={t(`kits.templates.${template.id}`)}
        subtitle={[uploads, livePhoto].filter(Boolean).join('\n')}
        leading={<IconTile {...TEMPLATE_ICONS[template.id]} />}
        onPress={onPress}
      />
      <SpringPressable
        role="link"
        pressedScale={ROW_PRESSED_SCALE}
        onPress={site.open}
        style={styles.link}
      >
        <Text variant="caption" color="secondaryText" style={styles.date}>
          {describeCheckDate(t, template)}
        </Text>
        <Text variant="tag" color="primary">
          {site.label}
        </Text>
        <Icon name="open-in-new" size={14} color="primary" />
      </SpringPressable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: 0 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  date: { flex: 1 },
}));
