import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { ClassView } from '../components/player/classView/ClassView';
import { KeepAwakeWhilePlaying } from '../components/player/KeepAwakeWhilePlaying';
import { LeaveSheet } from '../components/player/LeaveSheet';
import { PlaybackContext } from '../context/PlaybackContext';
import { isDone } from '../domain/classes/attempt';
import { useClassPlayback } from '../hooks/player/useClassPlayback';
import { endAttempt } from '../state/actions/attempts';
import { useAppDispatch } from '../state/hooks';
import type { ScreenProps } from '../types/routes';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const dispatch = useAppDispatch();
  // A second tap on "Start", or on a reminder, must not swap the class that is playing.
  const [params] = useState(route.params);
  const { controller, endedAttempt } = useClassPlayback(params);
  const [isLeaving, setIsLeaving] = useState(false);
  // The first commit only starts playback, so the tracks load while the view renders.
  const isViewMounted = useDeferredValue(true, false);

  function confirmExit() {
    controller.dispatch({ type: 'pause' });
    setIsLeaving(true);
  }

  usePreventRemove(!endedAttempt, confirmExit);

  useEffect(() => {
    if (!endedAttempt) return;
    const skipsSummary = isLeaving && !endedAttempt.steps.some(isDone);
    if (skipsSummary) {
      dispatch(endAttempt(endedAttempt));
      navigation.goBack();
    } else {
      navigation.replace('Summary', { plan: params.plan, attempt: endedAttempt });
    }
  }, [endedAttempt, isLeaving, params, navigation, dispatch]);

  return (
    <PlaybackContext value={controller}>
      {isViewMounted && <ClassView onLeave={confirmExit} />}
      <LeaveSheet visible={isLeaving && !endedAttempt} onClose={() => setIsLeaving(false)} />
      <KeepAwakeWhilePlaying />
    </PlaybackContext>
  );
}
