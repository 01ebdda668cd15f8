import { afterAll, expect, it } from '@jest/globals';

// Hermes has no Intl.PluralRules, so it is removed before the translator loads its polyfill.
const NativePluralRules = Intl.PluralRules;
delete Intl.PluralRules;
const t = require('../../src/i18n/translator').translatorFor('ru');

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

it.each([
  ['home.streak.days', 'день', 'дня', 'дней'],
  ['progress.target.days', 'дня', 'дней', 'дней'],
  ['progress.target.reachable', 'день', 'дня', 'дней'],
  ['progress.target.weekStreak', 'неделя', 'недели', 'недель'],
  ['progress.calendar.classes', 'занятие', 'занятия', 'занятий'],
  ['progress.milestones.requirements.classes', 'занятие', 'занятия', 'занятий'],
  ['progress.milestones.requirements.hours', 'час', 'часа', 'часов'],
  ['progress.milestones.requirements.dayStreak', 'день', 'дня', 'дней'],
  ['progress.milestones.requirements.weekStreak', 'неделя', 'недели', 'недель'],
  ['progress.milestones.requirements.goals', 'программа', 'программы', 'программ'],
  ['progress.milestones.requirements.exercises', 'упражнение', 'упражнения', 'упражнений'],
  ['progress.pastClass.exercisesRemoved', 'упражнение', 'упражнения', 'упражнений'],
  ['tracker.chart', 'замер', 'замера', 'замеров'],
])('%s has the Russian forms for 1, 2, 5, 11 and 21 without Intl.PluralRules', (key, one, few, many) => {
  const words = [1, 2, 5, 11, 21].map((count) => t(key, { count }).split(/[ ,]+/));
  expect(words).toEqual([one, few, many, many, one].map((form) => expect.arrayContaining([form])));
});
