import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'trailing' | 'isInset'
> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'secondaryText'}
        />
      }
    />
  );
}
