import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueQuery } from '../../hooks/catalogue/useCatalogue';
import { useRefresh } from '../../hooks/catalogue/useRefresh';
import { useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ScreenSkeleton } from './ScreenSkeleton';

const ICONS = {
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  unpublished: 'musical-notes-outline',
} satisfies Record<string, IconName>;

/** Shows its children once there are programmes, however old the copy, and until then says why there are none. */
export function CatalogueGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { data, failureCount, isFetched, isFetching } = useCatalogueQuery();
  const online = useAppSelector(selectOnline);
  const refresh = useRefresh();

  if (data && data.edition.programmes.length > 0) return children;

  if (isFetching && !isFetched && failureCount === 0 && online) return <ScreenSkeleton />;

  const reasonWhenOnline = data ? 'unpublished' : 'failed';
  const reason = online ? reasonWhenOnline : 'offline';
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t('common.noProgrammes.title')}
      message={t(`common.noProgrammes.${reason}`)}
      action={{ label: t('common.actions.retry'), onPress: () => void refresh(), busy: isFetching }}
    />
  );
}
