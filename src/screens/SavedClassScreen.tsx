import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassOverview } from '../components/classes/ClassOverview';
import type { SwapHandler } from '../components/classes/SlotList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DownloadCard } from '../components/downloads/DownloadCard';
import { SavedClassActions } from '../components/saved/SavedClassActions';
import type { ClassRequest } from '../domain/classes/request';
import type { SavedClass } from '../domain/records/personalRecords';
import { saveRecords } from '../state/actions/records';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectSavedClass } from '../state/selectors/classes';
import type { ScreenProps } from '../types/routes';

export function SavedClassScreen({ route }: ScreenProps<'SavedClass'>) {
  const { t } = useTranslation();
  const saved = useAppSelector((state) => selectSavedClass(state, route.params.classId));
  if (saved) return <SavedClassOverview saved={saved} />;
  return (
    <Screen exit="back">
      <EmptyState icon="trash-outline" title={t('saved.goneTitle')} />
    </Screen>
  );
}

function SavedClassOverview({ saved }: { saved: SavedClass }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name, exerciseIds } = saved;
  const request = useMemo((): ClassRequest => ({ source: 'custom', name, exerciseIds }), [name, exerciseIds]);

  const saveSwap: SwapHandler = (original, replacement) => {
    const swapped = exerciseIds.map((exerciseId) => (exerciseId === original.id ? replacement.id : exerciseId));
    dispatch(saveRecords('savedClasses', { id, name, exerciseIds: swapped }));
  };

  return (
    <ClassOverview
      request={request}
      overline={t('saved.myClass')}
      actions={<SavedClassActions saved={saved} />}
      onSwap={saveSwap}
    >
      <DownloadCard target={{ kind: 'savedClass', id }} />
    </ClassOverview>
  );
}
