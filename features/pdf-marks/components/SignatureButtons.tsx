import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { Rect, Size } from '@/domain/geometry';
import { transformSignatureRect } from '@/domain/stampPlacement';
import { createThemedStyles } from '@/hooks/useTheme';

/** The part of the page's shorter side that one press moves. */
const MOVE_STEP = 0.02;
const SCALE_STEP = 1.1;

const ACTIONS = [
  { name: 'left', icon: 'arrow-left', x: -1, y: 0, scale: 1 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1, scale: 1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1, scale: 1 },
  { name: 'right', icon: 'arrow-right', x: 1, y: 0, scale: 1 },
  { name: 'smaller', icon: 'minus', x: 0, y: 0, scale: 1 / SCALE_STEP },
  { name: 'larger', icon: 'plus', x: 0, y: 0, scale: SCALE_STEP },
] as const;

interface SignatureButtonsProps {
  rect: Rect;
  pageSize: Size;
  onChange(rect: Rect): void;
}

/** The alternative to dragging and pinching. */
export function SignatureButtons({ rect, pageSize, onChange }: SignatureButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepPt = MOVE_STEP * Math.min(pageSize.width, pageSize.height);
  return (
    <Row gap="xs">
      {ACTIONS.map(({ name, icon, x, y, scale }) => (
        <IconButton
          key={name}
          icon={icon}
          color="primary"
          label={t(`pdfMarks.sign.adjust.${name}`)}
          style={[styles.button, name === 'smaller' && styles.groupStart]}
          onPress={() => {
            const change = { scale, deltaX: x * stepPt, deltaY: y * stepPt };
            onChange(transformSignatureRect(rect, change, pageSize));
          }}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, backgroundColor: colors.primaryTint },
  groupStart: { marginLeft: SPACING.md },
}));
