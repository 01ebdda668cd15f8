import { queryOptions, skipToken } from '@tanstack/react-query';
import { getAccountQueryKey } from '../services/serverData';

/** An idempotent `task` as a query without data, so that react-query schedules it, retries it and tracks its status. */
export function createTaskQuery(name: string, uid: string | null, task: (uid: string) => Promise<void>) {
  return queryOptions({
    queryKey: [...getAccountQueryKey(uid), name],
    queryFn: uid === null ? skipToken : () => task(uid).then(() => null),
    // Invalidating a query that has no data would join the run in flight, and start no new one.
    initialData: null,
    staleTime: 0,
  });
}
