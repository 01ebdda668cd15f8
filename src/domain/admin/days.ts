import type { DraftProgramme, DraftText } from './draftSchemas';

export interface Day {
  key: string | undefined;
  title: DraftText;
  exerciseIds: string[];
}

type DayFields = Pick<DraftProgramme, 'plan' | 'dayTitles' | 'dayKeys'>;

/** Combines a programme's parallel arrays. `dayKeys` is ignored unless it has the length of `plan`. */
export function listDays({ plan, dayTitles, dayKeys }: DayFields): Day[] {
  const keys = dayKeys?.length === plan.length ? dayKeys : [];
  return plan.map((exerciseIds, index) => ({ key: keys[index], title: dayTitles[index] ?? { en: '' }, exerciseIds }));
}

export function splitDays(days: readonly Day[]): DayFields {
  return {
    plan: days.map(({ exerciseIds }) => exerciseIds),
    dayTitles: days.map(({ title }) => title),
    dayKeys: days.flatMap(({ key }) => key ?? []),
  };
}
