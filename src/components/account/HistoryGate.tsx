import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncQuery } from '../../hooks/account/useSyncQuery';
import { useRefresh } from '../../hooks/catalogue/useRefresh';
import { useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { selectIsHistoryLoaded } from '../../state/selectors/sync';
import { EmptyState } from '../common/EmptyState';
import { ScreenSkeleton } from '../common/ScreenSkeleton';

/** Shows its children once the account's records have arrived, so that a missing history never reads as an empty one. */
export function HistoryGate({ children }: { children: ReactNode }) {
  return useAppSelector(selectIsHistoryLoaded) ? children : <HistoryPlaceholder />;
}

function HistoryPlaceholder() {
  const { t } = useTranslation();
  const { failureCount, errorUpdateCount, isFetching } = useSyncQuery();
  const online = useAppSelector(selectOnline);
  const refresh = useRefresh();

  if (failureCount === 0 && errorUpdateCount === 0) return <ScreenSkeleton />;
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t('account.history.title')}
      message={t(online ? 'account.history.failed' : 'account.history.offline')}
      action={{ label: t('common.actions.retry'), onPress: () => void refresh(), busy: isFetching }}
    />
  );
}
