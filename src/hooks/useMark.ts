import { removeRecord, saveRecords } from '../state/actions/records';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import {
  selectFavouriteExerciseIds,
  selectFavouriteSpecialIds,
  selectHiddenExerciseIds,
} from '../state/selectors/learner';

const SELECTORS = {
  favouriteExercises: selectFavouriteExerciseIds,
  favouriteSpecials: selectFavouriteSpecialIds,
  hiddenExercises: selectHiddenExerciseIds,
};

/** Whether a catalogue item is hearted or hidden, and the way to change that. */
export function useMark(kind: keyof typeof SELECTORS, id: string): [boolean, (marked: boolean) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => SELECTORS[kind](state).has(id)),
    (marked) => dispatch(marked ? saveRecords(kind, { id }) : removeRecord(kind, id)),
  ];
}
