import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TOOLS } from '@/constants/tools';
import { useTheme } from '@/hooks/useTheme';

import { chooseCardType } from '../chooseCardType';
import type { CardTypeState } from '../hooks/useCardType';

export function CardTypeCard({ cardType }: { cardType: CardTypeState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, type, label, setChoice } = cardType;
  return (
    <Card isList aria-live="polite">
      <ListRow
        title={label ?? t('idCard.type.title')}
        subtitle={t(`idCard.type.${status}`)}
        leading={<IconTile name={TOOLS.idCard.icon} accent={TOOLS.idCard.accent} />}
        accessory={
          status === 'detecting' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="pencil-outline" color="secondaryText" />
          )
        }
        onPress={async () => {
          const choice = await chooseCardType(type);
          if (choice) setChoice(choice);
        }}
      />
    </Card>
  );
}
