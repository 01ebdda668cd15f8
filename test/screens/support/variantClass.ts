import { translatorFor } from '../../../src/i18n/translator';
import { startGoal } from '../../../src/state/actions/goals';
import { createAuthoredCatalogue, createAuthoredVariant } from '../../support/builders';
import { createPlayableStore } from '../../support/fakeMedia';
import { createFakeServer } from '../../support/fakeServer';
import { getPlayingUris } from './expoPlayers';
import { createReturningDevice, openApp, tap } from './openApp';

/** At 60 bpm, each side has two phrases. */
const SIDES = [
  { fromSec: 8, toSec: 24 },
  { fromSec: 28, toSec: 44 },
];

function addRenditions(exercise) {
  const { id } = exercise;
  const easierVariant = createAuthoredVariant(id, { alternateVideoId: `video-alt-easier-${id}` });
  return { ...exercise, sides: SIDES, cautions: ['knees'], alternateVideoId: `video-alt-${id}`, easierVariant };
}

/** A device on day 1 of a goal. Only step-1 has an easier variant, a second angle and a caution. */
export function createVariantDevice({ media = createPlayableStore(), actions = [] } = {}) {
  const catalogue = createAuthoredCatalogue();
  const exercises = catalogue.exercises.map((exercise) =>
    exercise.id === 'step-1' ? addRenditions(exercise) : exercise,
  );
  return createReturningDevice({
    server: createFakeServer({ published: { ...catalogue, exercises } }),
    adapters: { media },
    prepare: (store) => [startGoal('splits'), ...actions].forEach((action) => store.dispatch(action)),
  });
}

export async function startClassOn(phone, language = 'en') {
  await openApp(phone);
  await tap(translatorFor(language)('goals.startToday'));
  return phone;
}

export const startVariantClass = async (options) => startClassOn(await createVariantDevice(options));

export const getPlayingVideoIds = () => getPlayingUris().flatMap((uri) => uri.match(/video-.*/) ?? []);
