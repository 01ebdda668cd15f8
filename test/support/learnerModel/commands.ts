import assert from 'node:assert/strict';
import fc from 'fast-check';
import { getEasierOffer, getHarderOffer, getPainOffer } from '../../../src/domain/classes/feedback';
import { planClass } from '../../../src/domain/classes/plan';
import { RESUME_REQUEST } from '../../../src/domain/classes/start';
import { MINUTE_MS } from '../../../src/domain/days';
import { getCurrentDayRequest } from '../../../src/domain/reminders/currentDay';
import { signIn, signOut } from '../../../src/state/actions/account';
import { endInterruptedAttempt, stopAttempt } from '../../../src/state/actions/attempts';
import { readClock } from '../../../src/state/actions/clock';
import { requestDownload } from '../../../src/state/actions/downloads';
import { applyAdjustment } from '../../../src/state/actions/feedback';
import { pauseGoal, restartGoal, startGoal } from '../../../src/state/actions/goals';
import { getCurrentGoal } from '../../../src/state/actions/planningContext';
import { removeRecord, saveRecords, setPreferences } from '../../../src/state/actions/records';
import { refresh } from '../../../src/state/actions/refresh';
import { saveReminder } from '../../../src/state/actions/reminders';
import { selectAttempt, selectLogs } from '../../../src/state/selectors/learner';
import { deviceStatusChanged } from '../../../src/state/slices/deviceStatus';
import { downloadRemoved } from '../../../src/state/slices/downloads';
import { relaunchApp } from '../launchApp';
import { openClass, playExercises } from '../playClass';
import { checkAccess, checkNoConcernPlays } from './invariants';
import { createLearnerModel, createPublishedCatalogue } from './world';

const EXERCISE_SEC = 60;

/** Answers every question on the way to the player. Returns the last `StartResult`. */
function startClass(world, request, { withoutUnsuited = false, isAnnounced = false } = {}) {
  const result = openClass(world.app, request, { isAnnounced });
  switch (result.type) {
    case 'safetyNote':
      world.app.dispatch(setPreferences({ safetyNoteRead: true }));
      return startClass(world, result.request, { withoutUnsuited });
    case 'conflict':
      return startClass(world, { ...result.request, endsInterrupted: true }, { withoutUnsuited });
    case 'changes':
      return startClass(world, { ...result.request, withoutUnsuited }, { isAnnounced: true });
    case 'play':
      checkAccess(world, result);
      if (!isAnnounced) checkNoConcernPlays(world, result);
  }
  return result;
}

function dance({ app, getLearnerModel }, maxExerciseCount) {
  const { steps, stepIndex } = app.select(selectAttempt);
  const remainingCount = steps.length - stepIndex;
  const exerciseCount = Math.min(maxExerciseCount, remainingCount);
  const attempt = playExercises(app, exerciseCount);
  getLearnerModel().dancedSec += exerciseCount * EXERCISE_SEC;
  if (exerciseCount === remainingCount) app.dispatch(stopAttempt(attempt));
}

/** Dances the day that Home offers, and compares the summary's log with what Home said. */
function takeGoalDay(world) {
  const goal = world.app.dispatch(getCurrentGoal());
  if (goal.status !== 'active') return;
  const result = startClass(world, getCurrentDayRequest(goal));
  if (result.type !== 'play') return;
  dance(world, Infinity);
  const log = world.app.select(selectLogs).find(({ id }) => id === result.attempt.id);
  assert.equal(log.advanced, goal.daysUntilDue === 0, 'the summary disagrees with Home');
}

function toggleConcern({ app, getLearnerModel }, concern) {
  const { concerns } = getLearnerModel();
  if (!concerns.delete(concern)) concerns.add(concern);
  app.dispatch(setPreferences({ goEasyOn: [...concerns] }));
}

function acceptFeedbackOffer({ app, getContext, getLearnerModel }, rating) {
  const context = getContext();
  const { plan } = planClass({ source: 'special', programmeId: 'morning' }, context);
  const offers = {
    tooEasy: getHarderOffer(plan, context),
    tooHard: getEasierOffer(plan, context),
    pain: getPainOffer('knees', context),
  };
  if (offers[rating]) app.dispatch(applyAdjustment(offers[rating], plan));
  if (rating === 'pain') getLearnerModel().concerns.add('knees');
}

async function toggleSignIn({ app, model }) {
  if (model.isSignedIn) {
    model.isSignedIn = !(await app.dispatch(signOut()));
  } else if ((await app.dispatch(signIn())).ok) {
    const { guest, account } = model;
    account.dancedSec += guest.dancedSec;
    for (const concern of guest.concerns) account.concerns.add(concern);
    Object.assign(model, { isSignedIn: true, guest: createLearnerModel() });
  }
}

function advanceClock({ app, phone, server }, minutes) {
  server.now += minutes * MINUTE_MS;
  phone.clock.set(phone.clock.now() + minutes * MINUTE_MS);
  app.dispatch(readClock());
}

/** Each edit starts from the original catalogue, and so also undoes the previous edit. */
const CATALOGUE_EDITS = {
  addCaution: (_, tendu) => tendu.cautions.push('knees'),
  removeVariant: (_, tendu) => (tendu.easierVariant = null),
  refilm: (_, tendu) => (tendu.videoId = 'video-tendu-refilmed'),
  removeExercise(catalogue, tendu) {
    catalogue.exercises = catalogue.exercises.filter((exercise) => exercise !== tendu);
    for (const programme of catalogue.programmes)
      programme.plan = programme.plan.map((day) => day.filter((id) => id !== tendu.id));
  },
  removeGoal: (catalogue) => catalogue.programmes.shift(),
};

function publish({ app, server }, editName) {
  const catalogue = createPublishedCatalogue();
  const tendu = catalogue.exercises.find(({ id }) => id === 'tendu');
  CATALOGUE_EDITS[editName](catalogue, tendu);
  server.published = catalogue;
  void app.dispatch(refresh());
}

const anyGoalId = fc.constantFrom('first', 'second');
const anySpecialId = fc.constantFrom('morning', 'bedtime');
const anyExerciseId = fc.constantFrom('march', 'tendu', 'plie', 'lunge', 'plank');
const anyTarget = fc.oneof(
  anyGoalId.map((id) => ({ kind: 'goal', id })),
  anySpecialId.map((id) => ({ kind: 'special', id })),
);
const anyRequest = fc.oneof(
  fc.record({ source: fc.constant('goal'), programmeId: anyGoalId, dayIndex: fc.integer({ min: 1, max: 3 }) }),
  anySpecialId.map((programmeId) => ({ source: 'special', programmeId })),
  fc.array(anyExerciseId, { minLength: 1, maxLength: 4 }).map((exerciseIds) => ({ source: 'custom', exerciseIds })),
  anyExerciseId.map((exerciseId) => ({ source: 'single', exerciseId })),
);

const dispatchAction = (createAction) => (world, value) => void world.app.dispatch(createAction(value));

/** `apply` receives the world and a `value`. These are the taps outside the player. */
export const SCREEN_COMMANDS = {
  start: {
    weight: 4,
    value: fc.tuple(anyRequest, fc.boolean()),
    apply: (world, [request, withoutUnsuited]) => startClass(world, request, { withoutUnsuited }),
  },
  resume: {
    weight: 8,
    value: fc.boolean(),
    apply: (world, withoutUnsuited) => startClass(world, RESUME_REQUEST, { withoutUnsuited }),
  },
  endInterrupted: { apply: dispatchAction(endInterruptedAttempt) },
  takeGoalDay: { weight: 3, apply: takeGoalDay },
  toggleConcern: { weight: 2, value: fc.constantFrom('knees', 'wrists'), apply: toggleConcern },
  chooseVariant: {
    value: fc.record({ id: anyExerciseId, variant: fc.constantFrom('standard', 'easier') }),
    apply: dispatchAction((choice) => saveRecords('variantChoices', choice)),
  },
  hide: { value: anyExerciseId, apply: dispatchAction((id) => saveRecords('hiddenExercises', { id })) },
  unhide: { value: anyExerciseId, apply: dispatchAction((id) => removeRecord('hiddenExercises', id)) },
  acceptFeedbackOffer: { value: fc.constantFrom('tooEasy', 'tooHard', 'pain'), apply: acceptFeedbackOffer },
  startGoal: { weight: 2, value: anyGoalId, apply: dispatchAction(startGoal) },
  restartGoal: { value: anyGoalId, apply: dispatchAction(restartGoal) },
  pauseGoal: { apply: dispatchAction(pauseGoal) },
  setReminder: { weight: 2, apply: dispatchAction(() => saveReminder({ localTime: '18:00', enabled: true })) },
  toggleSignIn: { weight: 3, apply: toggleSignIn },
  download: { weight: 3, value: anyTarget, apply: dispatchAction(requestDownload) },
  removeDownload: { value: anyTarget, apply: dispatchAction((target) => downloadRemoved({ target })) },
};

export const PLAYER_COMMANDS = {
  dance: { weight: 12, value: fc.integer({ min: 1, max: 4 }), apply: dance },
  leave: { weight: 8, apply: dispatchAction(() => deviceStatusChanged({ isClassPlaying: false })) },
};

/** These can happen on any screen. */
export const EXTERNAL_COMMANDS = {
  relaunch: { weight: 2, apply: async (world) => (world.app = await relaunchApp(world.phone, world.app)) },
  toggleOnline: { weight: 2, apply: ({ phone }) => phone.setOnline(!phone.online) },
  advanceClock: { weight: 4, value: fc.constantFrom(20, 5 * 60, 890, 24 * 60, 4 * 24 * 60), apply: advanceClock },
  refresh: { apply: dispatchAction(refresh) },
  renewSubscription: { apply: (world) => world.renewSubscription() },
  publish: { weight: 2, value: fc.constantFrom(...Object.keys(CATALOGUE_EDITS)), apply: publish },
};
