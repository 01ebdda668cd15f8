import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getCurrentDayRequest } from '../../domain/reminders/currentDay';
import { getCurrentGoal } from '../../state/actions/planningContext';
import { readClock } from '../../state/actions/clock';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../common/useAppNavigation';

/** Opens today's class when a reminder is tapped. Mount it once, in the first screen of the root stack. */
export function useReminderTap(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    function openTodaysClass() {
      const isClassPlaying = navigation.getState().routes.some(({ name }) => name === 'Player');
      // The tap can arrive before the foreground event that updates today's date.
      dispatch(readClock());
      const goal = dispatch(getCurrentGoal());
      if (isClassPlaying || goal.status !== 'underWay' || goal.doneToday) return;
      navigation.navigate('ClassPreview', { request: getCurrentDayRequest(goal) });
    }
    return push?.onTap(openTodaysClass);
  }, [push, dispatch, navigation]);
}
