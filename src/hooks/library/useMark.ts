import type { Exercise } from '../../domain/catalogue/exercise';
import { removeRecord, saveRecords } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectFavouriteExerciseIds,
  selectFavouriteSpecialIds,
  selectHiddenExerciseIds,
} from '../../state/selectors/learner';
import { useCatalogue } from '../catalogue/useCatalogue';

const SELECTORS = {
  favouriteExercises: selectFavouriteExerciseIds,
  favouriteSpecials: selectFavouriteSpecialIds,
  hiddenExercises: selectHiddenExerciseIds,
};

/** Whether the item `id` has a record of `kind`, and a setter that saves or removes it. */
export function useMark(kind: keyof typeof SELECTORS, id: string): [boolean, (marked: boolean) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => SELECTORS[kind](state).has(id)),
    (marked) => dispatch(marked ? saveRecords(kind, { id }) : removeRecord(kind, id)),
  ];
}

/** The favourite or hidden exercises that are still published, in the catalogue's order. */
export function useMarkedExercises(kind: 'favouriteExercises' | 'hiddenExercises'): Exercise[] {
  const ids = useAppSelector(SELECTORS[kind]);
  return useCatalogue().exercises.filter(({ id }) => ids.has(id));
}
