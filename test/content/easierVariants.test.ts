import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildExercise } from '../../content/catalogue';
import { listVariants, resolveEasierVariant } from '../../content/easierVariant';
import { transformPose } from '../../content/movement/poseTransforms';
import {
  air,
  arm,
  at,
  demiPlie,
  grandPlie,
  kneel,
  leg,
  legs,
  lie,
  mirror,
  plank,
  releve,
  sit,
  spine,
  stand,
} from '../../content/poses';
import { computeTimeline } from '../../content/timeline';
import { findVoiceOwner } from '../../dev/functions/exerciseFinder';
import { createPerformance } from '../../dev/media/dancer/perform';
import { createRecipeFinder } from '../../dev/media/library/recipes';
import { listProblems } from '../support/contentChecks';
import { createEntry, createLessonEntry, createTranslations, createVariant } from '../support/entries';
import { authoredCatalogue } from '../support/starterCatalogue';

const { first } = stand;
const bent = { ...first, ...demiPlie };
const sauteKeys = [at(0, first), at(1, bent), at(1.5, air.first), at(2, bent)];

const createEntryWithVariant = (keys, cautions, easierVariant, rest = {}) =>
  createEntry({ keys }, { cautions, easierVariant, ...rest });
const createPoseEntry = (pose, ...rest) => createEntryWithVariant([at(0, first), at(2, pose)], ...rest);

describe('a pose transform', () => {
  const highLeg = { ...first, rightLeg: leg.extended('side', 90) };

  test.each([
    ['maxPlie lowers the heels of a grand plié', { maxPlie: 30 }, { ...first, ...grandPlie }, { plie: 30, rise: 0 }],
    ['maxPlie limits the knee of a lunge', { maxPlie: 30 }, stand.lunge, { rightLeg: { knee: 30 } }],
    ['maxRise lowers a rise', { maxRise: 0.4 }, { ...first, ...releve }, { rise: 0.4 }],
    ['maxLegHeight lowers a leg', { maxLegHeight: 45 }, highLeg, { rightLeg: { lift: 45 } }],
    ['maxLegHeight makes a tendu', { maxLegHeight: 'floor' }, highLeg, { rightLeg: leg.tendu('side') }],
    ['maxLegHeight ignores a lying leg', { maxLegHeight: 45 }, lie.tabletop, lie.tabletop],
    [
      'maxLegHeight straightens the trunk of an arabesque',
      { maxLegHeight: 45 },
      stand.arabesque(90),
      { pelvis: { forward: expect.closeTo(stand.arabesque(45).pelvis.forward) } },
    ],
    [
      'maxRetire lowers the foot',
      { maxRetire: 0.5 },
      { ...first, rightLeg: leg.retire() },
      { rightLeg: leg.lowRetire() },
    ],
    ['maxTurnout replaces ballet turnout', { maxTurnout: 25 }, first, { leftLeg: { turnout: 25 } }],
    ['closeIn keeps the front foot in front', { closeIn: 'third' }, mirror(stand.fifth), mirror(stand.third)],
    ['stanceScale shortens a lunge', { stanceScale: 0.5 }, stand.lunge, { rightLeg: { stance: { forward: 0.16 } } }],
    ['stanceScale ignores a closed stance', { stanceScale: 0.5 }, stand.fifth, stand.fifth],
    ['minKneeBend softens seated knees', { minKneeBend: 30 }, sit.long, { rightLeg: { knee: 30 } }],
    ['legScale halves a lift', { legScale: 0.5 }, highLeg, { rightLeg: { lift: expect.closeTo(45) } }],
    ['trunkScale halves a bend', { trunkScale: 0.5 }, { ...first, ...spine({ right: 40 }) }, spine({ right: 20 })],
    ['forearms takes the weight off the hands', { forearms: true }, kneel.allFours, { leftArm: arm.forearmDown }],
    ['everyPose replaces a field', { everyPose: { rightArm: arm.onHip } }, first, { rightArm: arm.onHip }],
  ])('%s', (_name, transforms, pose, expected) => {
    expect(transformPose(pose, transforms, first)).toMatchObject(expected);
  });
});

describe('an easier variant', () => {
  const textArbitrary = fc.integer({ min: 1, max: 200 }).map((length) => createTranslations('a'.repeat(length)));

  test.each([
    [
      'drill',
      (text) =>
        createEntry(
          { twoSided: true },
          { easierVariant: createVariant({ slowdown: 2 }, { setup: text, position: 'seated' }) },
        ),
    ],
    [
      'lesson',
      (text) => createLessonEntry({}, { easierVariant: createVariant({}, { lesson: { watch: { say: text } } }) }),
    ],
  ])('shares the timing of its %s, however long its text is', (_kind, createEntryWithText) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const [expected, actual] = listVariants(createEntryWithText(text))
          .map(computeTimeline)
          .map(({ cues, lessonSegments, ...timing }) => timing);
        expect(actual).toEqual(expected);
      }),
    );
  });

  test('lengthens the preparation for a longer set-up', () => {
    const easierVariant = createVariant({}, { setup: createTranslations('a'.repeat(200)) });
    expect(computeTimeline(createEntry({}, { easierVariant })).preparationCounts).toBe(20);
  });

  test('is performed by the mature dancer', () => {
    const entry = createEntry({}, { easierVariant: createVariant({ maxPlie: 30 }) });
    expect(listVariants(entry).map((variant) => createPerformance(variant).poster.dancerId)).toEqual([
      'young',
      'mature',
    ]);
  });

  test('has no turns with a turnScale of 0', () => {
    const entry = createEntryWithVariant(
      [at(0, first), at(2, first, { turn: 360 })],
      [],
      createVariant({ turnScale: 0 }),
    );
    expect(resolveEasierVariant(entry).movement.keys[1].turn).toBe(0);
  });
});

describe('the variant checks', () => {
  const fondu = { ...bent, rightLeg: leg.couDePied() };
  const chairText = createTranslations('Hold a chair or wall');

  test.each([
    [
      'a jump as a shallow rise',
      createEntryWithVariant(sauteKeys, ['jumps', 'knees'], createVariant({ riseForJump: true, maxPlie: 32 })),
    ],
    [
      'a shallow fondu at a chair',
      createPoseEntry(
        fondu,
        ['knees', 'balance'],
        createVariant({ maxPlie: 32, barre: 'oneHand', alternateView: 'otherSide' }, { setup: chairText }),
        { easier: chairText },
      ),
    ],
  ])('let %s drop every caution', (_name, entry) => {
    expect(listProblems(entry)).toEqual([]);
  });

  describe('of a variant that moves the chair', () => {
    const createBarre = (forward) => ({ grip: 'oneHand', chair: { right: -0.48, forward, facing: -90 } });
    const createMovedChairEntry = (maxPlie) =>
      createEntry(
        { barre: createBarre(0.2), alternateView: 'otherSide', keys: [at(0, first), at(2, bent)] },
        { setup: chairText, easierVariant: createVariant({ maxPlie, barre: createBarre(0.22) }, { setup: 'same' }) },
      );

    test('need no chair in the easier text', () => {
      expect(listProblems(createMovedChairEntry(25))).toEqual([]);
    });

    test('still require a visible difference', () => {
      expect(listProblems(createMovedChairEntry(50)).join()).toMatch(/simplify it further/);
    });
  });

  test.each([
    ['knees', 'a plié that is still deep', createPoseEntry(bent, ['knees'], createVariant({ maxPlie: 40 }))],
    ['balance', 'an unsupported fondu', createPoseEntry(fondu, ['balance'], createVariant({ maxPlie: 20 }))],
    [
      'back',
      'a wide side bend',
      createPoseEntry({ ...first, ...spine({ right: 34 }) }, ['back'], createVariant({ trunkScale: 0.7 })),
    ],
    [
      'hips',
      'a wide straddle',
      createEntryWithVariant([at(0, sit.straddle(90))], ['hips'], createVariant({ minKneeBend: 20 })),
    ],
    [
      'wrists',
      'leaning on the hands',
      createEntryWithVariant([at(0, sit.onHands)], ['wrists'], createVariant({ minKneeBend: 30 })),
    ],
    [
      'knees',
      'a plank that starts on the knees',
      createEntryWithVariant([at(0, plank.onHands)], ['knees'], createVariant({ start: plank.onKnees })),
    ],
    [
      'knees',
      'a side split on the feet',
      createEntryWithVariant(
        [at(0, { ...first, ...legs(leg.standing(0.8)) })],
        ['knees'],
        createVariant({ stanceScale: 0.92 }),
      ),
    ],
    [
      'back',
      'both legs lifted face down',
      createEntryWithVariant(
        [at(0, { ...lie.onFront, ...legs(leg.extended('back', 12)) })],
        ['back'],
        createVariant({ minKneeBend: 30 }),
      ),
    ],
  ])('keep the %s caution for %s', (caution, _name, entry) => {
    expect(listProblems(entry).join('\n')).toContain(`or keep '${caution}' in cautions`);
  });

  test.each([
    [
      'a dropped caution that nothing measures',
      createPoseEntry(bent, ['back'], createVariant({ maxPlie: 30 })),
      /no measurement/,
    ],
    [
      'an added balance caution',
      createPoseEntry(bent, [], createVariant({ maxPlie: 30 }, { cautions: ['balance'] })),
      /is not easier/,
    ],
    ['an invisible change', createPoseEntry(bent, [], createVariant({ maxPlie: 50 })), /simplify it further/],
    ['a transform with no effect', createPoseEntry(bent, [], createVariant({ maxRise: 0 })), /maxRise changes nothing/],
    [
      'a slowdown that does not divide the repeats',
      createPoseEntry(bent, [], createVariant({ slowdown: 3 })),
      /does not divide/,
    ],
    [
      'an easier text that promises a chair',
      createPoseEntry(bent, [], createVariant({ maxPlie: 30 }), { easier: chairText }),
      /easier text/,
    ],
    [
      "a leg above a beginner's range",
      createPoseEntry({ ...bent, rightLeg: leg.extended('side', 85) }, [], createVariant({ maxPlie: 0 }), {
        level: 'advanced',
      }),
      /\[easierVariant joints\].*leg is raised/,
    ],
    [
      'a reused text about the removed jump',
      createEntryWithVariant(sauteKeys, ['jumps'], createVariant({ riseForJump: true }), {
        setup: createTranslations('Get ready to jump'),
      }),
      /describes what the variant leaves out/,
    ],
    [
      'a rise for a jump that changes the feet',
      createEntryWithVariant(
        sauteKeys.with(3, at(2, { ...stand.second, ...demiPlie })),
        [],
        createVariant({ riseForJump: true }),
      ),
      /the jump changes the feet/,
    ],
  ])('detect %s', (_fault, entry, expected) => {
    expect(listProblems(entry).join('\n')).toMatch(expected);
  });
});

describe("a variant's media", () => {
  const findRecipe = createRecipeFinder(authoredCatalogue.exercises);

  test('has a recipe for each angle', () => {
    const { easierVariant } = authoredCatalogue.exercises.find(({ id }) => id === 'single-sautes-in-first');
    expect([easierVariant.videoId, easierVariant.alternateVideoId].map((id) => findRecipe(id))).toMatchObject([
      { angle: 'main', entry: { cautions: [] } },
      { angle: 'alternate', entry: { cautions: [] } },
    ]);
  });

  test("speaks an editor's changed cue", () => {
    const edited = buildExercise(createEntry({}, { id: 'single-sautes-in-first', easierVariant: createVariant({}) }));
    const voiceId = edited.easierVariant.voiceTrackIds.nl;
    const { script } = findRecipe(voiceId, findVoiceOwner([edited], voiceId));
    expect(script.lines.map(({ text }) => text)).toContain('Zeg Gently');
  });
});
