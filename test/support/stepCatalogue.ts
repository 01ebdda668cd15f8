import { createAuthoredExercise, createAuthoredProgramme, createAuthoredTerm } from './builders';

/** Three steps with a lesson and exercises each, two terms that are no steps, and a free special. */
export function createStepCatalogue() {
  const createLesson = (termId, overrides = {}) =>
    createAuthoredExercise({ id: `${termId}-lesson`, kind: 'lesson', termIds: [termId], isFree: true, ...overrides });
  const createStep = (id, rank) => createAuthoredTerm({ id, rank, lessonId: `${id}-lesson` });
  return {
    exercises: [
      createLesson('plie'),
      createLesson('tendu', { mistake: { en: 'The hip lifts with the leg.' } }),
      createLesson('saute', { termIds: ['saute', 'tendu'], isFree: false }),
      createAuthoredExercise({ id: 'tendus', termIds: ['tendu', 'first-position'] }),
      createAuthoredExercise({ id: 'tendu-with-plie', termIds: ['tendu', 'plie'] }),
      createAuthoredExercise({ id: 'sautes', termIds: ['saute'] }),
    ],
    programmes: [
      createAuthoredProgramme({
        id: 'barre',
        kind: 'special',
        isFree: true,
        plan: [['plie-lesson', 'tendu-with-plie']],
      }),
    ],
    terms: [
      createStep('plie', 0),
      { ...createStep('tendu', 1), prerequisiteIds: ['plie', 'first-position'] },
      createStep('saute', 2),
      createStep('unpublished', 3),
      createAuthoredTerm({ id: 'first-position', rank: 4 }),
    ],
  };
}
