import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useDeferredValue, useEffect, useState } from 'react';
import { ClassView } from '../components/player/ClassView';
import { LeaveSheet } from '../components/player/LeaveSheet';
import { PlaybackContext, useRun } from '../context/PlaybackContext';
import { isDone } from '../domain/classes/attempt';
import { statusOf } from '../domain/player/classRun';
import { useClassPlayback } from '../hooks/player/useClassPlayback';
import { endAttempt } from '../state/actions/attempts';
import { useAppDispatch } from '../state/hooks';
import type { ScreenProps } from '../types/routes';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const dispatch = useAppDispatch();
  // A second tap on "Start", or on a reminder, must not swap the class that is playing.
  const [params] = useState(route.params);
  const { playback, ended } = useClassPlayback(params);
  const [leaving, setLeaving] = useState(false);
  // The first commit only starts playback, so the tracks load while the view renders.
  const isViewMounted = useDeferredValue(true, false);

  function confirmExit() {
    playback.send({ type: 'pause' });
    setLeaving(true);
  }

  usePreventRemove(!ended, confirmExit);
  useEffect(() => navigation.addListener('blur', () => playback.send({ type: 'pause' })), [navigation, playback]);

  useEffect(() => {
    if (!ended) return;
    const skipsSummary = leaving && !ended.steps.some(isDone);
    if (skipsSummary) {
      dispatch(endAttempt(ended));
      navigation.goBack();
    } else {
      navigation.replace('Summary', { plan: params.plan, attempt: ended });
    }
  }, [ended, leaving, params, navigation, dispatch]);

  return (
    <PlaybackContext value={playback}>
      {isViewMounted && <ClassView onLeave={confirmExit} />}
      <LeaveSheet visible={leaving && !ended} onClose={() => setLeaving(false)} />
      <AwakeWhileDancing />
    </PlaybackContext>
  );
}

/** A class left paused lets the phone sleep. */
function AwakeWhileDancing() {
  return useRun((run) => statusOf(run) !== 'paused' && statusOf(run) !== 'failed') && <KeepAwake />;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
