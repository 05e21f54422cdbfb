import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { promptText } from '@/components/ui/promptText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { parseInteger } from '@/domain/digits';

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  isVertical?: boolean;
  onChange(pageIndex: number): void;
}

/** Previous and next, around a label that asks for a page number. */
export function Pager({ pageIndex, pageCount, isVertical, onChange }: PagerProps) {
  const { t } = useTranslation();
  const label = t('common.pageOf', { number: pageIndex + 1, total: pageCount });

  async function promptPageNumber() {
    const text = await promptText({
      title: t('pdfMarks.goToPage.title'),
      subtitle: t('common.pageCount', { count: pageCount }),
      label: t('pdfMarks.goToPage.label'),
      submitLabel: t('common.open'),
      keyboardType: 'number-pad',
      validate: (typed) =>
        parseInteger(typed, 1, pageCount)
          ? undefined
          : t('pdfMarks.numberOutOfRange', { minimum: 1, maximum: pageCount }),
    });
    const pageNumber = text && parseInteger(text, 1, pageCount);
    if (pageNumber) onChange(pageNumber - 1);
  }

  return (
    <View style={[styles.pager, !isVertical && styles.horizontal]}>
      <IconButton
        icon={isVertical ? 'chevron-up' : 'chevron-left'}
        label={t('common.previousPage')}
        color="primary"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <SpringPressable
        aria-label={label}
        accessibilityHint={t('pdfMarks.goToPage.title')}
        onPress={promptPageNumber}
        style={styles.label}
      >
        <Text variant="row" color="primary" centered aria-live="polite">
          {isVertical ? `${pageIndex + 1}/${pageCount}` : label}
        </Text>
      </SpringPressable>
      <IconButton
        icon={isVertical ? 'chevron-down' : 'chevron-right'}
        label={t('common.nextPage')}
        color="primary"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', justifyContent: 'center' },
  horizontal: { flexDirection: 'row', justifyContent: 'space-between' },
  label: {
    minWidth: MIN_TOUCH_SIZE + SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
