import { refresh } from '../../state/actions/refresh';
import { useAppDispatch } from '../../state/hooks';

/** What pull to refresh and Retry do. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(refresh());
}
