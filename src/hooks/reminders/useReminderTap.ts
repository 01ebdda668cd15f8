import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getReminderTarget } from '../../state/actions/reminders';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../common/useAppNavigation';

/** Opens today's class when a reminder is tapped. Mount it once, in the first screen of the root stack. */
export function useReminderTap(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    function openTodaysClass() {
      const request = dispatch(getReminderTarget());
      if (request) navigation.navigate('ClassPreview', { request });
    }
    return push?.onTap(openTodaysClass);
  }, [push, dispatch, navigation]);
}
