import type { Catalogue } from '../catalogue/catalogue';
import { getKeyExerciseId } from '../catalogue/variant';
import type { Language } from '../language';
import type { Download } from './downloadIndex';
import { getExerciseMedia, isMediaOutdated, type ExerciseMedia } from './exerciseMedia';
import type { DownloadPlan } from './plan';

export type DownloadStatus =
  | { kind: 'upToDate' | 'otherVoice' | 'locked' | 'withdrawn' }
  | { kind: 'incomplete' | 'refilmed' | 'exercisesRemoved'; exerciseCount: number };

interface StatusInputs {
  download: Download;
  /** What the download would hold if it were made now. */
  plan: DownloadPlan;
  offlineMedia: ReadonlyMap<string, ExerciseMedia>;
  catalogue: Pick<Catalogue, 'getExercise'>;
  language: Language;
}

/** Compares a stored download with its current plan, and returns the most serious difference. */
export function getDownloadStatus({ download, plan, offlineMedia, catalogue, language }: StatusInputs): DownloadStatus {
  if (plan.status !== 'available') return { kind: plan.status };

  const stored = [...plan.variants].flatMap(([key, exercise]) => {
    const media = offlineMedia.get(key);
    return media ? { exercise, media } : [];
  });
  const missingCount = plan.variants.size - stored.length;
  if (missingCount > 0) return { kind: 'incomplete', exerciseCount: missingCount };

  const refilmedCount = stored.filter(({ exercise, media }) => isMediaOutdated(media, exercise)).length;
  if (refilmedCount > 0) return { kind: 'refilmed', exerciseCount: refilmedCount };

  const removedCount = download.exerciseIds.filter((key) => !catalogue.getExercise(getKeyExerciseId(key))).length;
  if (removedCount > 0) return { kind: 'exercisesRemoved', exerciseCount: removedCount };

  const hasOtherVoice = stored.some(
    ({ exercise, media }) => media.voiceTrackId !== getExerciseMedia(exercise, language).voiceTrackId,
  );
  return { kind: hasOtherVoice ? 'otherVoice' : 'upToDate' };
}

export function isPlayableOffline({ kind }: DownloadStatus): boolean {
  return kind !== 'incomplete' && kind !== 'locked' && kind !== 'withdrawn';
}
