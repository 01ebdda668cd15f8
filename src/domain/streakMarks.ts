const YEAR = 365;
const FIRST_YEAR_MARKS = [1, 3, 7, 14, 30, 60, 100, 200];
const MARKS_SHOWN = 5;
const PASSED_MARKS_SHOWN = 3;

interface StreakMark {
  days: number;
  reached: boolean;
  /** How much of the way from the mark before is done, from 0 to 1. */
  approach: number;
}

/** The streak lengths worth marking around the present one: a few that are passed and a few to come. */
export function streakMarks(streakDays: number): StreakMark[] {
  const years = Array.from({ length: Math.floor(streakDays / YEAR) + MARKS_SHOWN }, (_, index) => (index + 1) * YEAR);
  const marks = [...FIRST_YEAR_MARKS, ...years].map((days, index, all) => {
    const before = all[index - 1] ?? 0;
    const approach = Math.min(1, Math.max(0, (streakDays - before) / (days - before)));
    return { days, reached: days <= streakDays, approach };
  });
  const from = Math.max(0, marks.findIndex(({ reached }) => !reached) - PASSED_MARKS_SHOWN);
  return marks.slice(from, from + MARKS_SHOWN);
}
