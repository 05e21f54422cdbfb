import { useTranslation } from 'react-i18next';

import { PageThumbnail } from '@/components/files/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ROW_PRESSED_SCALE, SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import type { CardSide, SideName } from '../hooks/useCardSides';

const THUMBNAIL_SIDE_PX = 720;
const SIDE_ICONS: Record<SideName, IconName> = {
  front: 'card-account-details-outline',
  back: 'card-text-outline',
};

interface EmptySideProps {
  name: SideName;
  disabled?: boolean;
  onPress(): void;
}

export function EmptySide({ name, disabled, onPress }: EmptySideProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={t(`idCard.${name}.title`)}
      disabled={disabled}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      style={styles.empty}
    >
      <IconTile name={SIDE_ICONS[name]} size={56} />
      <Text variant="title">{t(`idCard.${name}.title`)}</Text>
      <Text variant="caption" color="secondaryText" centered>
        {t(`idCard.${name}.hint`)}
      </Text>
    </SpringPressable>
  );
}

interface SideCardProps {
  side: CardSide;
  onCrop(): void;
  onRetake(): void;
}

export function SideCard({ side, onCrop, onRetake }: SideCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`idCard.${side.name}.title`);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="sm" wrap style={styles.heading}>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        <Button variant="text" icon="crop" label={t('idCard.crop')} onPress={onCrop} />
        <Button
          variant="text"
          icon="camera-retake-outline"
          label={t('idCard.retake')}
          onPress={onRetake}
        />
      </Row>
      <PageThumbnail
        file={side.image}
        maxSidePx={THUMBNAIL_SIDE_PX}
        contentFit="contain"
        style={styles.picture}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  empty: {
    minHeight: 176,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  heading: { minHeight: MIN_TOUCH_SIZE },
  title: { flexGrow: 1 },
  picture: { width: '100%', height: 160 },
}));
