import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DownloadListItem } from '../components/downloads/DownloadListItem';
import { StorageSummary } from '../components/downloads/StorageSummary';
import { RowList } from '../components/library/RowList';
import { useServices } from '../context/ServicesContext';
import { getTargetKey } from '../domain/downloads/downloadIndex';
import { useAppNavigation } from '../hooks/common/useAppNavigation';
import { useAppSelector } from '../state/hooks';
import { selectDownloadTargets } from '../state/selectors/downloads';

export function DownloadsScreen() {
  const { t } = useTranslation();
  // Job progress yields a new array of the same targets.
  const targets = useAppSelector(selectDownloadTargets, shallowEqual);
  return (
    <Screen exit="back" title={t('downloads.title')} scroll={targets.length === 0}>
      {targets.length === 0 ? (
        <NoDownloads />
      ) : (
        <RowList
          header={<StorageSummary />}
          data={targets}
          keyExtractor={getTargetKey}
          renderItem={({ item }) => <DownloadListItem target={item} />}
        />
      )}
    </Screen>
  );
}

function NoDownloads() {
  const { t } = useTranslation();
  const { media } = useServices();
  const navigation = useAppNavigation();
  if (!media) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('downloads.unavailable.title')}
        message={t('downloads.unavailable.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="arrow-down-circle-outline"
      title={t('downloads.empty.title')}
      message={t('downloads.empty.message')}
      action={{ label: t('downloads.empty.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Goals' }) }}
    />
  );
}
