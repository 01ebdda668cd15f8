import { useQuery } from '@tanstack/react-query';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createSyncQuery } from '../../state/queries';
import { selectUid } from '../../state/selectors/learner';

export function useSyncQuery() {
  return useQuery(createSyncQuery(useAppSelector(selectUid), useAppDispatch()));
}
