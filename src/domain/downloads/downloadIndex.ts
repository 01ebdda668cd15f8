import * as v from 'valibot';
import { createPerLanguageSchema } from '../language';
import { IdSchema, InstantSchema, createIntegerSchema } from '../values';
import { ExerciseMediaSchema, type ExerciseMedia } from './exerciseMedia';

const DownloadTargetSchema = v.object({
  kind: v.picklist(['goal', 'special', 'savedClass', 'exercise']),
  id: IdSchema,
});
export type DownloadTarget = v.InferOutput<typeof DownloadTargetSchema>;

const DownloadSchema = v.object({
  target: DownloadTargetSchema,
  /** Names the download after its target is unpublished. Null for a saved class, whose name is private to its account. */
  title: v.nullable(createPerLanguageSchema(v.string())),
  coverId: v.nullable(IdSchema),
  /** The `getVariantKey` of each stored exercise. */
  exerciseIds: v.array(v.string()),
  /** The id of each substitute, by the id of the exercise that it was stored in place of. */
  substituteIds: v.optional(v.record(IdSchema, IdSchema), {}),
  savedAt: InstantSchema,
});
export type Download = v.InferOutput<typeof DownloadSchema>;

/**
 * Downloads reference exercises and exercises reference files, so a shared file is stored once. Local paths are not
 * stored, because iOS moves the document directory on an app update.
 */
export const DownloadIndexSchema = v.object({
  /** By `getTargetKey`. */
  items: v.record(v.string(), DownloadSchema),
  /** By `getVariantKey`. */
  exercises: v.record(v.string(), ExerciseMediaSchema),
  /** Bytes by media id, for every file that may exist. Null until the file is known to be complete. */
  fileSizes: v.record(IdSchema, v.nullable(createIntegerSchema(0, Number.MAX_SAFE_INTEGER))),
});
export type DownloadIndex = v.InferOutput<typeof DownloadIndexSchema>;

export function createDownloadIndex(): DownloadIndex {
  return { items: {}, exercises: {}, fileSizes: {} };
}

export function getTargetKey({ kind, id }: DownloadTarget): string {
  return `${kind}/${id}`;
}

export function hasFile(index: DownloadIndex, mediaId: string): boolean {
  return typeof index.fileSizes[mediaId] === 'number';
}

/** The media of each variant whose files are all on the device, by `getVariantKey`. */
export function getOfflineMedia(index: DownloadIndex): ReadonlyMap<string, ExerciseMedia> {
  const isComplete = (media: ExerciseMedia) => Object.values(media).every((mediaId) => hasFile(index, mediaId));
  return new Map(Object.entries(index.exercises).filter(([, media]) => isComplete(media)));
}

function getReferencedMediaIds(index: DownloadIndex, downloads: readonly Download[]): Set<string> {
  const coverIds = downloads.flatMap(({ coverId }) => coverId ?? []);
  const exerciseMedia = downloads
    .flatMap(({ exerciseIds }) => exerciseIds)
    .flatMap((key) => index.exercises[key] ?? []);
  return new Set([...coverIds, ...exerciseMedia.flatMap((media) => Object.values(media))]);
}

export function getUnreferencedMediaIds(index: DownloadIndex): string[] {
  const referencedIds = getReferencedMediaIds(index, Object.values(index.items));
  return Object.keys(index.fileSizes).filter((mediaId) => !referencedIds.has(mediaId));
}

/** Counts a file once, however many of `downloads` share it. */
export function getTotalBytes(index: DownloadIndex, downloads: readonly Download[]): number {
  return [...getReferencedMediaIds(index, downloads)].reduce((sum, id) => sum + (index.fileSizes[id] ?? 0), 0);
}

// The functions below mutate `index`: the store passes them an Immer draft.

export interface StoredExercise {
  download: Omit<Download, 'exerciseIds' | 'substituteIds'>;
  variantKey: string;
  media: ExerciseMedia;
  /** The files that were not on the device before. */
  files: readonly { mediaId: string; bytes: number }[];
}

export function addExercise(index: DownloadIndex, { download, variantKey, media, files }: StoredExercise): void {
  const key = getTargetKey(download.target);
  const { exerciseIds = [], substituteIds = {} } = index.items[key] ?? {};
  index.items[key] = { ...download, exerciseIds: [...new Set(exerciseIds).add(variantKey)], substituteIds };
  index.exercises[variantKey] = media;
  for (const { mediaId, bytes } of files) index.fileSizes[mediaId] = bytes;
}

export interface CompletedDownload extends Pick<Download, 'target' | 'substituteIds'> {
  variantKeys: string[];
}

/** Drops the variants of an earlier version of the download that are not in `variantKeys`. */
export function completeDownload(
  index: DownloadIndex,
  { target, variantKeys, substituteIds }: CompletedDownload,
): void {
  const download = index.items[getTargetKey(target)];
  if (!download) return;
  download.exerciseIds = variantKeys;
  Object.assign(download.substituteIds, substituteIds);
  removeUnreferencedExercises(index);
}

export function removeDownload(index: DownloadIndex, target: DownloadTarget): void {
  delete index.items[getTargetKey(target)];
  removeUnreferencedExercises(index);
}

function removeUnreferencedExercises(index: DownloadIndex): void {
  const referencedKeys = new Set(Object.values(index.items).flatMap(({ exerciseIds }) => exerciseIds));
  for (const key of Object.keys(index.exercises)) {
    if (!referencedKeys.has(key)) delete index.exercises[key];
  }
}
