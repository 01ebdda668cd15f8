import { useOpenLink } from '../../hooks/common/useOpenLink';
import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...row }: ListRowProps & { url: string }) {
  const openLink = useOpenLink();
  return (
    <ListRow
      {...row}
      role="link"
      trailing={<Icon name="open-outline" size="sm" color="muted" />}
      onPress={() => openLink(url)}
    />
  );
}
