import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { FavouriteButton } from '../components/classes/FavouriteButton';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { ExerciseRow } from '../components/library/ExerciseRow';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { RowList } from '../components/library/RowList';
import { FavouriteSpecialRow } from '../components/saved/FavouriteSpecialRow';
import { MyClasses } from '../components/saved/MyClasses';
import { canPlayExercise } from '../domain/access';
import type { Exercise } from '../domain/catalogue/exercise';
import { localize } from '../domain/language';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useMarkedExercises } from '../hooks/library/useMark';
import { useHasPremium } from '../hooks/subscription/useEntitlement';
import { useLanguage } from '../i18n/I18nProvider';
import { useAppSelector } from '../state/hooks';
import { selectFavouriteSpecialIds } from '../state/selectors/learner';
import { selectIsHistoryLoaded } from '../state/selectors/sync';

export function SavedScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const premium = useHasPremium();
  const { specials, exercises } = useCatalogue();
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const specialIds = useAppSelector(selectFavouriteSpecialIds);
  const favourites = [...specials.filter(({ id }) => specialIds.has(id)), ...useMarkedExercises('favouriteExercises')];
  const [selectedExercise, setSelectedExercise] = useState<Exercise | null>(null);

  const header = (
    <>
      <MyClasses />
      <SectionHeader
        title={t('saved.favourites')}
        subtitle={favourites.length === 0 ? t('saved.noFavourites') : undefined}
      />
    </>
  );

  return (
    <Screen exit="back" title={t('saved.title')} scroll={exercises.length === 0 || !isHistoryLoaded}>
      <CatalogueGate>
        <HistoryGate>
          <RowList
            header={header}
            data={favourites}
            keyExtractor={(item) => ('coverId' in item ? `special ${item.id}` : item.id)}
            renderItem={({ item }) =>
              'coverId' in item ? (
                <FavouriteSpecialRow special={item} />
              ) : (
                <ExerciseRow
                  exercise={item}
                  locked={!canPlayExercise(item, premium)}
                  onPress={() => setSelectedExercise(item)}
                  accessory={
                    <FavouriteButton kind="favouriteExercises" id={item.id} name={localize(item.title, language)} />
                  }
                />
              )
            }
          />
        </HistoryGate>
      </CatalogueGate>
      {selectedExercise && <ExerciseSheet exercise={selectedExercise} onClose={() => setSelectedExercise(null)} />}
    </Screen>
  );
}
