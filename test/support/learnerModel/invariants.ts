import assert from 'node:assert/strict';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/days';
import { getExerciseMedia } from '../../../src/domain/downloads/exerciseMedia';
import { planDownload } from '../../../src/domain/downloads/plan';
import { getDownloadStatus, isPlayableOffline } from '../../../src/domain/downloads/status';
import { planClass } from '../../../src/domain/classes/plan';
import { listGoalDays } from '../../../src/domain/goals/goalDays';
import { selectToday } from '../../../src/state/selectors/deviceStatus';
import {
  selectDownloads,
  selectOfflineKeys,
  selectOfflineMedia,
  selectPlayableExercise,
} from '../../../src/state/selectors/downloads';
import { selectCurrentGoal, selectGoalStatus } from '../../../src/state/selectors/goals';
import { selectAttempt, selectLogs, selectReminder } from '../../../src/state/selectors/learner';

const OFFLINE_GRACE_MS = 3 * DAY_MS;
const RESUME_GRACE_MS = 4 * 60 * MINUTE_MS;

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const listPendingExercises = ({ plan, attempt }) =>
  plan.exercises.filter((_, index) => attempt.steps[index].playedSec === 0);

/** For a class that opens the player without having shown its changes. */
export function checkNoConcernPlays(world, begunClass) {
  for (const exercise of listPendingExercises(begunClass)) {
    const { cautions } = begunClass.plan.variants[exercise.id] === 'easier' ? exercise.easierVariant : exercise;
    const concern = cautions.find((caution) => world.getLearnerModel().concerns.has(caution));
    assert.equal(concern, undefined, `${exercise.id} plays unannounced despite the concern ${concern}`);
  }
}

export function checkAccess({ model, phone }, begunClass) {
  const { source, programmeId, dayIndex, startedAt } = begunClass.attempt;
  const isFree = programmeId
    ? programmeId === 'morning' || (source === 'goal' && dayIndex === 1)
    : listPendingExercises(begunClass).every((exercise) => exercise.isFree);
  const isInGrace = phone.clock.now() - Date.parse(startedAt) <= RESUME_GRACE_MS;
  const checkedAt = isInGrace ? Date.parse(startedAt) : phone.clock.now();
  assert(isFree || (model.isSignedIn && checkedAt <= model.expiresAt + OFFLINE_GRACE_MS), 'a locked class started');
}

function checkDancedTime({ app, getLearnerModel }) {
  const attempt = app.select(selectAttempt);
  const finalLogs = app.select(selectLogs).filter(({ id }) => id !== attempt?.id);
  const recordedSec = sumBy(finalLogs, (log) => log.durationSec) + sumBy(attempt?.steps ?? [], (step) => step.spentSec);
  assert.equal(recordedSec, getLearnerModel().dancedSec, 'the recorded time is not the danced time');
}

function checkNextStep({ app, push, getContext }) {
  const context = getContext();
  const goal = selectCurrentGoal(app.getState(), context);
  const reminders = push.getScheduled();
  const expectsReminders = goal.status === 'active' && !goal.isLocked && app.select(selectReminder)?.enabled === true;
  assert.equal(reminders.length > 0, expectsReminders, 'the reminders do not follow the goal');
  if (goal.status !== 'active') return;

  const { currentDay } = goal.enrollment;
  const isDue = goal.daysUntilDue === 0;
  const detailDays = listGoalDays(
    selectGoalStatus(app.getState(), context, goal.programme),
    context.catalogue,
    context.premium,
  );
  const dueDayIndexes = detailDays.filter(({ status }) => status === 'due').map(({ dayIndex }) => dayIndex);
  assert.deepEqual(dueDayIndexes, isDue ? [currentDay] : [], 'Goal detail disagrees with Home');
  for (const { id, body } of reminders) {
    assert.match(body, new RegExp(`day ${currentDay}\\b`, 'i'));
    assert(isDue || !id.startsWith(app.select(selectToday)), 'a reminder comes on a day that is done');
  }
}

function checkDownloads({ app, media, getContext }) {
  const context = getContext();
  const offlineMedia = app.select(selectOfflineMedia);
  const state = app.getState();
  const offlineState = { ...state, deviceStatus: { ...state.deviceStatus, connected: false } };
  const offlineContext = { ...context, offlineKeys: selectOfflineKeys(offlineState) };

  for (const download of Object.values(app.select(selectDownloads))) {
    const plan = planDownload(download.target, context, []);
    if (!isPlayableOffline(getDownloadStatus({ download, plan, offlineMedia, context, language: 'en' }))) continue;
    const missingIds = plan.requests
      .map((request) => planClass(request, offlineContext))
      .flatMap((planned) => (planned.status === 'ready' ? planned.slots : []))
      .map(({ exercise, variant }) => selectPlayableExercise(offlineState, exercise, variant))
      .flatMap((exercise) => Object.values(getExerciseMedia(exercise, 'en')))
      .filter((mediaId) => !media.downloaded.has(mediaId));
    assert.deepEqual(missingIds, [], `the complete download of ${download.target.id} lacks files`);
  }
}

/** What must hold after every command. */
export const STATE_CHECKS = [checkDancedTime, checkNextStep, checkDownloads];
