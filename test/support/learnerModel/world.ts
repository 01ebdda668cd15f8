import { DAY_MS } from '../../../src/domain/days';
import { getPlanningContext } from '../../../src/state/actions/planningContext';
import {
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredVariant,
  createSubscription,
} from '../builders';
import { createFakeDevice } from '../fakeDevice';
import { createFakeMediaStore } from '../fakeMediaStore';
import { createFakePush } from '../fakePush';
import { createFakeServer } from '../fakeServer';
import { launchApp } from '../launchApp';

const SUBSCRIPTION_TERM_MS = 2 * DAY_MS;

/** Has every relation between a caution and a variant: removed, kept, added, and no variant. */
export function createPublishedCatalogue() {
  const createEntry = (id, cautions, easierCautions, overrides = {}) => {
    const easierVariant = easierCautions && createAuthoredVariant(id, { cautions: easierCautions });
    return createAuthoredExercise({ id, cautions, easierVariant, ...overrides });
  };
  const days = [
    ['march', 'plie-lesson', 'plank', 'lunge', 'kneel'],
    ['march', 'sway', 'plie', 'tendu', 'kneel'],
    ['sway', 'plie', 'tendu', 'lunge', 'kneel'],
  ];
  return {
    exercises: [
      createEntry('march', [], null, { isFree: true }),
      createEntry('sway', [], null, { isFree: true }),
      createEntry('tendu', [], []),
      createEntry('plie', ['knees'], []),
      createEntry('plie-lesson', ['knees'], [], { kind: 'lesson' }),
      createEntry('lunge', ['knees'], ['knees']),
      createEntry('plank', ['wrists'], ['knees']),
      createEntry('kneel', ['knees', 'wrists'], null),
    ],
    programmes: [
      createAuthoredProgramme({ id: 'first', plan: days, nextProgrammeId: 'second' }),
      createAuthoredProgramme({ id: 'second', plan: [...days].reverse(), daysPerWeek: 3 }),
      createAuthoredProgramme({ id: 'morning', kind: 'special', plan: [days[1]], isFree: true }),
      createAuthoredProgramme({ id: 'bedtime', kind: 'special', plan: [days[2]] }),
    ],
    terms: [],
  };
}

export const createLearnerModel = () => ({ dancedSec: 0, concerns: new Set() });

/** The real store on a fake device, and a model of it that shares no code with the app. */
export async function createWorld() {
  const [media, push] = [createFakeMediaStore(), createFakePush()];
  const server = createFakeServer({ published: createPublishedCatalogue() });
  const phone = createFakeDevice({ server, adapters: { media, push } });
  const model = { isSignedIn: false, guest: createLearnerModel(), account: createLearnerModel(), expiresAt: 0 };
  const world = {
    media,
    push,
    server,
    phone,
    model,
    app: await launchApp(phone),
    getContext: () => world.app.dispatch(getPlanningContext()),
    getLearnerModel: () => (model.isSignedIn ? model.account : model.guest),
    renewSubscription() {
      model.expiresAt = phone.clock.now() + SUBSCRIPTION_TERM_MS;
      const expiresAt = new Date(model.expiresAt).toISOString();
      server.entitlements.set(phone.googleAccount, createSubscription({ expiresAt }));
    },
  };
  world.renewSubscription();
  return world;
}
