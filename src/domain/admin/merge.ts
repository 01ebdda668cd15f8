const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isCueList(value: unknown): value is { atSec: unknown }[] {
  return Array.isArray(value) && value.every((cue) => isRecord(cue) && 'atSec' in cue);
}

/**
 * Three-way merge of two edits to `base`. On a conflict, `local` wins. Arrays are atomic, except cue lists whose
 * `atSec` values match in all three versions, so two translators can edit the same cues.
 */
export function mergeEdits(base: unknown, local: unknown, remote: unknown): unknown {
  if (isSame(local, base)) return remote;
  if (isRecord(base) && isRecord(local) && isRecord(remote)) {
    const keys = Object.keys({ ...local, ...remote });
    return Object.fromEntries(keys.map((key) => [key, mergeEdits(base[key], local[key], remote[key])]));
  }
  if (isCueList(base) && isCueList(local) && isCueList(remote)) {
    const timings = new Set([base, local, remote].map((cues) => cues.map(({ atSec }) => atSec).join()));
    if (timings.size === 1) return local.map((cue, index) => mergeEdits(base[index], cue, remote[index]));
  }
  return local;
}
