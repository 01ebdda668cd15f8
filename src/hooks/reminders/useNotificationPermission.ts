import { useCallback, useEffect, useState } from 'react';
import { requestNotificationPermission } from '../../state/actions/reminders';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectNotificationPermission } from '../../state/selectors/notifications';

/** Requests the permission whenever `isNeeded` becomes true. The store reads it again on each return to the app. */
export function useNotificationPermission(isNeeded: boolean) {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const [isAnswered, setIsAnswered] = useState(false);

  const requestPermission = useCallback(() => {
    void dispatch(requestNotificationPermission()).finally(() => setIsAnswered(true));
  }, [dispatch]);

  useEffect(() => {
    if (isNeeded) requestPermission();
  }, [isNeeded, requestPermission]);

  // The permission also reads as `denied` while the system's prompt is still open.
  return { isDenied: isNeeded && isAnswered && permission === 'denied', requestPermission };
}
