import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function HeaderCard({ children }: { children: ReactNode }) {
  return <Gradient style={styles.card}>{children}</Gradient>;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has no back arrow. */
  isTab?: boolean;
  /** Keeps `title` on one smaller line with a middle ellipsis. */
  isFileName?: boolean;
  /** IconButtons with `overlay="onGradient"`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, isTab, isFileName, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <HeaderCard>
      <Row gap="sm">
        {!isTab && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="white"
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Column fill style={isTab && styles.tabTitle}>
          <Text
            variant={isFileName ? 'title' : 'header'}
            color="white"
            role="heading"
            numberOfLines={isFileName ? 1 : 2}
            ellipsizeMode={isFileName ? 'middle' : 'tail'}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="white" numberOfLines={1} ellipsizeMode="middle">
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    justifyContent: 'center',
    marginHorizontal: 10,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.header,
  },
  back: { marginHorizontal: -SPACING.xs },
  tabTitle: { paddingLeft: SPACING.sm },
});
