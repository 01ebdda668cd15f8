import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface ExpandableRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

export function ExpandableRow({ isExpanded, onToggle, ...rowProps }: ExpandableRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-expanded={isExpanded}
      onPress={() => onToggle(!isExpanded)}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />}
    />
  );
}
