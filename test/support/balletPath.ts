import {
  createAuthoredCatalogue,
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredTerm,
} from './builders';

/** In teaching order. */
export const BALLET_COURSE_IDS = ['first', 'second', 'third', 'returning', 'advanced'];

const COURSE_OVERRIDES = {
  first: {
    plan: [['plie-lesson', 'step-1'], ['step-1'], ['plie-lesson', 'tendu-lesson']],
    dayTitles: [{ en: 'Your first plié' }, { en: 'A quiet day' }],
  },
  returning: { level: 'intermediate', daysPerWeek: 3 },
  advanced: { level: 'advanced', daysPerWeek: 3 },
};

/** The default catalogue, with five linked ballet courses that are ranked in reverse order. */
export function createBalletCatalogue() {
  const { exercises, programmes } = createAuthoredCatalogue();
  const terms = ['plie', 'tendu'].map((id, rank) => createAuthoredTerm({ id, rank, lessonId: `${id}-lesson` }));
  const lessons = terms.map(({ lessonId }) => createAuthoredExercise({ id: lessonId, kind: 'lesson' }));
  const courses = BALLET_COURSE_IDS.map((id, index) =>
    createAuthoredProgramme({
      id,
      interest: 'ballet',
      rank: BALLET_COURSE_IDS.length - index,
      nextProgrammeId: BALLET_COURSE_IDS[index + 1] ?? null,
      plan: Array.from({ length: 7 }, () => ['step-1']),
      ...COURSE_OVERRIDES[id],
    }),
  );
  return { exercises: [...exercises, ...lessons], programmes: [...programmes, ...courses], terms };
}
