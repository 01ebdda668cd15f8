import type { Slot } from '../adaptation/adaptClass';
import type { Exercise } from '../catalogue/exercise';
import { listDayIndexes } from '../catalogue/programme';
import { applyVariant, getVariantKey } from '../catalogue/variant';
import { planClass, type PlanningContext } from '../classes/plan';
import type { ClassRequest } from '../classes/request';
import type { SavedClass } from '../records/personalRecords';
import type { Download, DownloadTarget } from './downloadIndex';

interface ResolvedTarget extends Pick<Download, 'title' | 'coverId'> {
  /** One for each class of the target. */
  requests: ClassRequest[];
}

export interface AvailableDownload extends ResolvedTarget, Pick<Download, 'substituteIds'> {
  status: 'available';
  /** Each exercise as it will play, by `getVariantKey`, in playing order. */
  variants: ReadonlyMap<string, Exercise>;
  /** Some days of the goal need a subscription and are left out. */
  hasLockedDays: boolean;
}

/** `withdrawn` means that the target has been unpublished or deleted. */
export type DownloadPlan = AvailableDownload | { status: 'locked' | 'withdrawn' };

/** What a download of `target` holds: each class of it that the learner may play, as adapted to them. */
export function planDownload(
  target: DownloadTarget,
  context: PlanningContext,
  savedClasses: readonly SavedClass[],
): DownloadPlan {
  const resolved = resolveTarget(target, context, savedClasses);
  if (!resolved) return { status: 'withdrawn' };

  // With `offlineKeys` set, variants and substitutes would depend on what is already downloaded.
  const onlineContext = { ...context, offlineKeys: null };
  const classes = resolved.requests.map((request) => planClass(request, onlineContext));
  const slots = classes.flatMap((planned) => (planned.status === 'ready' ? planned.slots : []));
  const hasLockedDays = classes.some(({ status }) => status === 'locked');
  if (slots.length === 0) return { status: hasLockedDays ? 'locked' : 'withdrawn' };
  return { ...resolved, ...getContents(slots), status: 'available', hasLockedDays };
}

function getContents(slots: readonly Slot[]): Pick<AvailableDownload, 'variants' | 'substituteIds'> {
  const variants = new Map<string, Exercise>();
  const substituteIds: Download['substituteIds'] = {};
  for (const { original, exercise, variant } of slots) {
    variants.set(getVariantKey(exercise.id, variant), applyVariant(exercise, variant));
    if (exercise !== original) substituteIds[original.id] = exercise.id;
  }
  return { variants, substituteIds };
}

function resolveTarget(
  { kind, id }: DownloadTarget,
  { catalogue }: PlanningContext,
  savedClasses: readonly SavedClass[],
): ResolvedTarget | undefined {
  if (kind === 'exercise') {
    const exercise = catalogue.getExercise(id);
    return exercise && { title: exercise.title, coverId: null, requests: [{ source: 'single', exerciseId: id }] };
  }
  if (kind === 'savedClass') {
    const exerciseIds = savedClasses.find((savedClass) => savedClass.id === id)?.exerciseIds;
    return exerciseIds && { title: null, coverId: null, requests: [{ source: 'custom', exerciseIds }] };
  }
  const programme = catalogue.getProgramme(id);
  if (!programme) return undefined;
  const requests: ClassRequest[] =
    kind === 'special'
      ? [{ source: 'special', programmeId: id }]
      : listDayIndexes(programme).map((dayIndex) => ({ source: 'goal', programmeId: id, dayIndex }));
  return { title: programme.title, coverId: programme.coverId, requests };
}
