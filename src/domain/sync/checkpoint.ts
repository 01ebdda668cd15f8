import * as v from 'valibot';
import { CommitIdSchema, CursorSchema } from './protocol';

/** How much of an account's history a device has received. */
export const CheckpointSchema = v.object({
  cursor: CursorSchema,
  commitId: CommitIdSchema,
  /** The version of the app that received the records up to `cursor`. */
  appVersion: v.nullable(v.string()),
  /** The device has reached the last page at least once. */
  isHistoryLoaded: v.boolean(),
});
export type Checkpoint = v.InferOutput<typeof CheckpointSchema>;

export const INITIAL_CHECKPOINT: Checkpoint = { cursor: 0, commitId: null, appVersion: null, isHistoryLoaded: false };

/** Another version of the app may have skipped kinds, fields or values that `appVersion` knows, so it starts from 0. */
export function getRequestCursor(checkpoint: Checkpoint, appVersion: string): number {
  return checkpoint.appVersion === appVersion ? checkpoint.cursor : 0;
}
