import { useTranslation } from 'react-i18next';
import { useCatalogueQuery } from '../../hooks/catalogue/useCatalogue';
import { useRefresh } from '../../hooks/catalogue/useRefresh';
import { useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { EmptyState, ErrorState, OfflineState } from '../common/EmptyState';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Row } from '../common/Stack';

const SKELETON_INDEXES = [0, 1, 2];

/** Says why the catalogue has no terms. A catalogue that version 1.0.0 cached has none until it is fetched again. */
export function GlossaryPlaceholder() {
  const { t } = useTranslation();
  const { isFetching, isError } = useCatalogueQuery();
  const isOnline = useAppSelector(selectOnline);
  const refresh = useRefresh();
  const retry = () => void refresh();

  if (!isOnline) return <OfflineState message={t('glossary.offline')} onRetry={retry} />;
  if (isFetching) {
    return (
      <SkeletonGroup>
        {SKELETON_INDEXES.map((row) => (
          <Row key={row}>
            {SKELETON_INDEXES.map((column) => (
              <Skeleton key={column} flex={1} aspectRatio={1} />
            ))}
          </Row>
        ))}
      </SkeletonGroup>
    );
  }
  if (isError) return <ErrorState onRetry={retry} />;
  return (
    <EmptyState
      icon="book-outline"
      title={t('glossary.empty.title')}
      message={t('glossary.empty.message')}
      action={{ label: t('common.actions.retry'), onPress: retry }}
    />
  );
}
