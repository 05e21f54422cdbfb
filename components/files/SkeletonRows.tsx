import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const NAME_WIDTHS = ['70%', '45%', '60%'] as const;

/** Placeholders in the shape of file rows, while a profile's records load. */
export function SkeletonRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('library.loading')}>
      {NAME_WIDTHS.map((width) => (
        <Row key={width} style={styles.row}>
          <View style={styles.thumbnail} />
          <Column fill gap="sm">
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { height: 60 },
  thumbnail: { width: 44, height: 44, borderRadius: 10, backgroundColor: colors.border },
  line: { width: '30%', height: 10, borderRadius: RADII.round, backgroundColor: colors.border },
}));
