import { isExerciseAvailable } from '../adaptation/suitability';
import type { Catalogue } from '../catalogue/catalogue';
import { getKeyExerciseId } from '../catalogue/variant';
import { planClass, type PlanningContext } from '../classes/plan';
import type { Language } from '../language';
import type { Download } from './downloadIndex';
import { getExerciseMedia, isMediaOutdated, type ExerciseMedia } from './exerciseMedia';
import type { AvailableDownload, DownloadPlan } from './plan';

/** With `choicesChanged`, every class still plays offline, but with other variants or substitutes than online. */
export type DownloadStatus =
  | { kind: 'upToDate' | 'otherVoice' | 'locked' | 'withdrawn' }
  | { kind: 'incomplete' | 'choicesChanged' | 'refilmed' | 'exercisesRemoved'; exerciseCount: number };

interface StatusInputs {
  download: Pick<Download, 'exerciseIds'>;
  /** What the download would hold if it were made now. */
  plan: DownloadPlan;
  offlineMedia: ReadonlyMap<string, ExerciseMedia>;
  context: PlanningContext;
  language: Language;
}

/** Compares a stored download with its current plan, and returns the most serious difference. */
export function getDownloadStatus({ download, plan, offlineMedia, context, language }: StatusInputs): DownloadStatus {
  if (plan.status !== 'available') return { kind: plan.status };

  const stored = [...plan.variants].flatMap(([key, exercise]) => {
    const media = offlineMedia.get(key);
    return media ? { exercise, media } : [];
  });
  const missingCount = plan.variants.size - stored.length;
  if (missingCount > 0) {
    const isPlayable = canPlayEveryClass(plan, { ...context, offlineKeys: new Set(offlineMedia.keys()) });
    return { kind: isPlayable ? 'choicesChanged' : 'incomplete', exerciseCount: missingCount };
  }

  const refilmedCount = stored.filter(({ exercise, media }) => isMediaOutdated(media, exercise)).length;
  if (refilmedCount > 0) return { kind: 'refilmed', exerciseCount: refilmedCount };

  const removedCount = download.exerciseIds.length - getPublishedKeys(download, context.catalogue).length;
  if (removedCount > 0) return { kind: 'exercisesRemoved', exerciseCount: removedCount };

  const hasOtherVoice = stored.some(
    ({ exercise, media }) => media.voiceTrackId !== getExerciseMedia(exercise, language).voiceTrackId,
  );
  return { kind: hasOtherVoice ? 'otherVoice' : 'upToDate' };
}

function canPlayEveryClass({ requests }: AvailableDownload, context: PlanningContext): boolean {
  return requests.every((request) => {
    const planned = planClass(request, context);
    return planned.status !== 'ready' || planned.slots.every(({ exercise }) => isExerciseAvailable(exercise, context));
  });
}

/** The variant keys of `download` whose exercises are still in `catalogue`. */
export function getPublishedKeys(download: Pick<Download, 'exerciseIds'>, catalogue: Catalogue): string[] {
  return download.exerciseIds.filter((key) => catalogue.getExercise(getKeyExerciseId(key)));
}

export function isPlayableOffline({ kind }: DownloadStatus): boolean {
  return kind !== 'incomplete' && kind !== 'locked' && kind !== 'withdrawn';
}
