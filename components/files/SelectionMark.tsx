import { Icon } from '@/components/ui/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="secondaryText" />
  );
}
