import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface GridHeadingProps {
  pageCount: number;
  action: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

export function GridHeading({ pageCount, action }: GridHeadingProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="title" role="heading" style={styles.title}>
        {t('common.pageCount', { count: pageCount })}
      </Text>
      <Button variant="text" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
