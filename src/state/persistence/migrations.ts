import { INITIAL_CHECKPOINT } from '../../domain/sync/checkpoint';

/**
 * Converts one stored value to the next format. The format version is saved after the values, so after a kill a
 * migration also receives values that are already converted, and must return those unchanged.
 */
type Migration = (key: string, value: unknown) => unknown;

/** The cursor becomes a checkpoint. It has no commit id, so the next sync exchanges every record again. */
const migrateToFormat2: Migration = (key, value) =>
  key.endsWith('/cursor') && typeof value === 'number' ? { ...INITIAL_CHECKPOINT, isHistoryLoaded: value > 0 } : value;

/** In order, starting from format 1. */
const MIGRATIONS = [migrateToFormat2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateValue(key: string, value: unknown, storedVersion: number): unknown {
  return MIGRATIONS.slice(storedVersion - 1).reduce((current, migrate) => migrate(key, current), value);
}
