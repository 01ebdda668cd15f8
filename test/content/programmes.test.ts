import { describe, expect, test } from 'vitest';
import { EXERCISE_ENTRIES } from '../../content/exercises';
import { parsePianoId } from '../../content/mediaIds';
import { PROGRAMME_ENTRIES } from '../../content/programmes';
import { canOpenClass, sortInTeachingOrder } from '../../src/domain/builder/teachingOrder';
import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import { INTERESTS } from '../../src/domain/catalogue/programme';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { isOnFloor, needsWarmMuscles } from '../../src/domain/classes/sections';
import { LANGUAGES } from '../../src/domain/language';
import { allDays, authoredCatalogue, catalogue, findDays, findExercises, getDays } from '../support/starterCatalogue';

const DAYS_PER_WEEK = 7;

const { programmes } = authoredCatalogue;

const getDaysById = (programmeId) => getDays(catalogue.getProgramme(programmeId));
const getIds = (items) => items.map(({ id }) => id);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the programme list', () => {
  test('has goals of the advertised lengths', () => {
    expect(Object.fromEntries(catalogue.goals.map(({ id, days }) => [id, days]))).toEqual({
      'splits-14': 14,
      'posture-14': 14,
      'legs-and-hips-21': 21,
      'daily-flexibility-30': 30,
      'ballet-from-zero-28': 28,
      'ballet-next-steps-28': 28,
      'ballet-turns-and-jumps-28': 28,
      'back-to-ballet-18': 18,
      'advanced-ballet-12': 12,
      'core-14': 14,
      'feet-and-balance-14': 14,
      'front-splits-28': 28,
      'side-splits-28': 28,
    });
  });

  test('has eleven specials', () => {
    expect(new Set(getIds(catalogue.specials)).size).toBe(11);
  });

  test('offers only the morning class and the desk break for free', () => {
    expect(getIds(programmes.filter(({ isFree }) => isFree))).toEqual(['morning-5', 'desk-break']);
  });

  test.each(INTERESTS)('ranks a beginner goal first for the interest %s', (interest) => {
    expect(catalogue.goals.find((goal) => goal.interest === interest)?.level).toBe('beginner');
  });

  test.each(['title', 'description'])('has a distinct %s for each programme in each language', (field) => {
    const texts = programmes.flatMap((entry) => LANGUAGES.map((language) => entry[field][language]));
    expect(new Set(texts.filter(Boolean)).size).toBe(programmes.length * LANGUAGES.length);
  });

  test('uses each cover exercise once', () => {
    expect(findDuplicates(PROGRAMME_ENTRIES.map(({ coverExerciseId }) => coverExerciseId))).toEqual([]);
  });

  test('takes each cover from an exercise of its programme', () => {
    const mismatched = PROGRAMME_ENTRIES.filter(
      ({ id, coverExerciseId }) =>
        !getDaysById(id).some(({ exercises }) => getIds(exercises).includes(coverExerciseId)),
    );
    expect(getIds(mismatched)).toEqual([]);
  });
});

describe.each(LANGUAGES)('the day titles in %s', (language) => {
  const titles = programmes.flatMap(({ dayTitles }) => dayTitles.map((title) => title[language]));

  test('cover every day of every goal', () => {
    expect(titles.filter(Boolean)).toHaveLength(catalogue.goals.flatMap(getDays).length);
  });

  test('are distinct', () => {
    expect(findDuplicates(titles)).toEqual([]);
  });
});

describe('every programme day', () => {
  test('has at least five exercises', () => {
    expect(findDays(allDays, ({ exercises }) => exercises.length < 5)).toEqual([]);
  });

  test('repeats no exercise', () => {
    expect(findDays(allDays, ({ exercises }) => findDuplicates(exercises).length > 0)).toEqual([]);
  });

  test('has a set of exercises that no other day has', () => {
    expect(findDuplicates(allDays.map(({ exercises }) => getIds(exercises).sort().join()))).toEqual([]);
  });

  test('has a duration that rounds to minutesPerDay', () => {
    for (const { exercises, programme, label } of allDays) {
      expect.soft(Math.round(sumDurationSec(exercises) / 60), label).toBe(programme.minutesPerDay);
    }
  });

  test('opens with a standing warm-up unless it is done in bed', () => {
    expect(findDays(allDays, ({ exercises: [first] }) => !canOpenClass(first) && first.phase !== 'inBed')).toEqual([]);
  });

  test('has its phases in teaching order', () => {
    const context = { concerns: [], variantChoices: new Map(), startEasier: false, offlineKeys: null };
    const getPhases = (exercises) => exercises.map(({ phase }) => phase);
    for (const { exercises, label } of allDays) {
      expect(getPhases(exercises), label).toEqual(getPhases(sortInTeachingOrder(exercises, context)));
    }
  });

  test('goes down to the floor at most once', () => {
    for (const { exercises, label } of allDays) {
      expect(exercises.map((exercise) => (isOnFloor(exercise) ? 'F' : 'S')).join(''), label).toMatch(/^S*F*S*$/);
    }
  });

  test('starts no deep stretch, jump or grand battement in its first 180 s', () => {
    const startsTooEarly = (exercise, index, { exercises }) =>
      needsWarmMuscles(exercise) && sumDurationSec(exercises.slice(0, index)) < 180;
    expect(findExercises(allDays, startsTooEarly)).toEqual([]);
  });

  test('stays within one level above its programme', () => {
    const exceedsLevel = ({ level }, _index, { programme }) =>
      LEVELS.indexOf(level) > LEVELS.indexOf(programme.level) + 1;
    expect(findExercises(allDays, exceedsLevel)).toEqual([]);
  });

  test('repeats no piano piece', () => {
    const getPiece = ({ musicTrackId }) => {
      const { style, piece } = parsePianoId(musicTrackId);
      return `${style} ${piece}`;
    };
    for (const { exercises, label } of allDays) {
      expect.soft(findDuplicates(exercises.map(getPiece)), label).toEqual([]);
    }
  });
});

describe('progression', () => {
  test('a beginner programme that follows no other has only beginner exercises in its first week', () => {
    const successorIds = programmes.map(({ nextProgrammeId }) => nextProgrammeId);
    const days = allDays.filter(
      ({ programme: { id, level }, dayIndex }) =>
        level === 'beginner' && !successorIds.includes(id) && dayIndex <= DAYS_PER_WEEK,
    );
    expect(findExercises(days, ({ level }) => level !== 'beginner')).toEqual([]);
  });

  test.each(catalogue.goals)('$id has a higher mean exercise level in its last week than its first', (goal) => {
    const days = getDays(goal);
    const getMeanLevel = (week) => {
      const exercises = week.flatMap((day) => day.exercises);
      return exercises.reduce((sum, { level }) => sum + LEVELS.indexOf(level), 0) / exercises.length;
    };
    expect(getMeanLevel(days.slice(-goal.daysPerWeek))).toBeGreaterThan(getMeanLevel(days.slice(0, goal.daysPerWeek)));
  });

  test('the fourth day of each week of a daily goal is light', () => {
    const days = allDays.filter(
      ({ programme, dayIndex }) => programme.daysPerWeek === DAYS_PER_WEEK && dayIndex % DAYS_PER_WEEK === 4,
    );
    expect(findExercises(days, (exercise) => exercise.level !== 'beginner' || needsWarmMuscles(exercise))).toEqual([]);
  });
});

describe('the splits goals', () => {
  const splitGoals = catalogue.goals.filter(({ split }) => split);

  test('cover the front and the side split', () => {
    expect(splitGoals.map(({ split }) => split)).toEqual(['front', 'front', 'side']);
  });

  test('lead from the 14-day front split to a course of 15 minutes a day', () => {
    const { nextProgrammeId } = catalogue.getProgramme('splits-14');
    expect(catalogue.getProgramme(nextProgrammeId)).toMatchObject({ split: 'front', days: 28, minutesPerDay: 15 });
  });

  test.each([
    ['full-front-split', 'low-supported-split'],
    ['full-side-split', 'high-side-split'],
  ])('have %s only directly after %s', (fullSplitId, easierSplitId) => {
    const isUnprepared = ({ id }, index, { exercises }) =>
      id === fullSplitId && exercises[index - 1].id !== easierSplitId;
    expect(findExercises(splitGoals.flatMap(getDays), isUnprepared)).toEqual([]);
  });

  test('start with exactly five exercises for the front split', () => {
    expect(catalogue.getDayExercises('splits-14', 1)).toHaveLength(5);
  });

  test('open each day with at least 60 s of warm-up', () => {
    const days = splitGoals.flatMap(getDays);
    expect(findDays(days, ({ exercises }) => sumDurationSec(exercises.filter(canOpenClass)) < 60)).toEqual([]);
  });

  test.each([
    ['en', /closer.*months/],
    ['nl', /dichterbij.*maanden/],
    ['ru', /ближе.*месяцы/],
  ])('say in %s that they bring the learner closer and that a full split takes months', (language, expected) => {
    for (const { description } of programmes.filter(({ split }) => split)) {
      expect(description[language]).toMatch(expected);
    }
  });
});

describe('what a description promises', () => {
  test('the bedtime stretch is wholly in bed', () => {
    expect(findExercises(getDaysById('bedtime-stretch'), ({ phase }) => phase !== 'inBed')).toEqual([]);
  });

  test('the morning class never bends the trunk more than 45° forward', () => {
    const ids = getIds(catalogue.getDayExercises('morning-5', 1));
    const keys = EXERCISE_ENTRIES.filter(({ id }) => ids.includes(id)).flatMap(({ movement }) => movement.keys);
    const flexionAngles = keys.map(({ pose }) =>
      [pose.pelvis, pose.lowerBack, pose.upperBack].reduce((sum, bend) => sum + (bend?.forward ?? 0), 0),
    );
    expect(Math.max(...flexionAngles)).toBeLessThanOrEqual(45);
  });

  test.each(['morning-5', 'desk-break', 'hotel-room'])('%s stays off the floor', (programmeId) => {
    expect(findExercises(getDaysById(programmeId), isOnFloor)).toEqual([]);
  });

  test.each(['hotel-room', 'fitness-20', 'feet-and-balance-14'])('%s has no jumps', (programmeId) => {
    expect(findExercises(getDaysById(programmeId), ({ cautions }) => cautions.includes('jumps'))).toEqual([]);
  });
});
