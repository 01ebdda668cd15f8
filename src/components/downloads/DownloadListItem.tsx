import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DownloadTarget } from '../../domain/downloads/downloadIndex';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useDownload, type DownloadState } from '../../hooks/downloads/useDownload';
import { useFormatBytes } from '../../hooks/downloads/useFormatBytes';
import { joinFacts } from '../../i18n/joinFacts';
import { radius, space } from '../../theme/tokens';
import { ExercisePicture } from '../common/ExercisePicture';
import { IconChip } from '../common/IconChip';
import { ListRow } from '../common/ListRow';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { THUMBNAIL_SIZE } from '../library/ExerciseRow';
import { DownloadAccessory } from './DownloadAccessory';
import { DownloadNotice } from './DownloadNotice';
import { DownloadProgress } from './DownloadProgress';

export function DownloadListItem({ target }: { target: DownloadTarget }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBytes = useFormatBytes();
  const download = useDownload(target);
  const { name, plan, status, bytes, percent, isWaiting, failure } = download;
  const isFreeDayOnly = plan.status === 'available' && plan.hasLockedDays;
  const facts = [
    t(`downloads.kinds.${target.kind}`),
    ...(isFreeDayOnly ? [t('common.day', { day: 1 })] : []),
    ...(bytes > 0 ? [formatBytes(bytes)] : []),
  ];
  const hasNotice = percent === null && (failure !== null || status?.kind !== 'upToDate');

  function openTarget() {
    const { kind, id } = target;
    if (kind === 'goal') navigation.navigate('GoalDetail', { programmeId: id });
    if (kind === 'savedClass') navigation.navigate('SavedClass', { classId: id });
    if (kind === 'special') navigation.navigate('ClassPreview', { request: { source: 'special', programmeId: id } });
    if (kind === 'exercise') navigation.navigate('ClassPreview', { request: { source: 'single', exerciseId: id } });
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={joinFacts(facts)}
        leading={<Thumbnail download={download} />}
        note={percent !== null && <DownloadProgress percent={percent} isWaiting={isWaiting} />}
        accessory={<DownloadAccessory download={download} />}
        onPress={plan.status === 'withdrawn' ? undefined : openTarget}
      />
      {hasNotice && (
        <View style={styles.notice}>
          <DownloadNotice download={download} />
        </View>
      )}
    </>
  );
}

function Thumbnail({ download: { target, plan } }: { download: DownloadState }) {
  const catalogue = useCatalogue();
  const programme = (target.kind === 'goal' || target.kind === 'special') && catalogue.getProgramme(target.id);
  if (programme) return <ProgrammeCover programme={programme} style={styles.cover} />;

  const [exercise] = plan.status === 'available' ? plan.variants.values() : [];
  if (exercise) return <ExercisePicture exercise={exercise} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.icon}>
      <IconChip icon="albums-outline" tone="muted" size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.lg, paddingTop: 0 },
  cover: { width: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radius.md },
  icon: { width: THUMBNAIL_SIZE, alignItems: 'center' },
});
