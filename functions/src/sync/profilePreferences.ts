import type { Preference } from '../../../src/domain/records/preferences';
import type { TaggedRecord } from '../../../src/domain/records/taggedRecord';
import type { User } from '../firestore/documents';

/** The preferences that the user's document repeats. A change on either side is copied to the other. */
export type ProfilePreferences = User['synced'];

export const DEFAULT_PROFILE_PREFERENCES: ProfilePreferences = { language: 'en', level: 'beginner' };

function getProfileChange({ kind, record }: TaggedRecord): Partial<ProfilePreferences> {
  if (kind !== 'preferences' || !('value' in record)) return {};
  const isSet = record.deletedAt === undefined;
  if (record.id === 'language') return { language: (isSet && record.value) || DEFAULT_PROFILE_PREFERENCES.language };
  if (record.id === 'level') return { level: isSet ? record.value : DEFAULT_PROFILE_PREFERENCES.level };
  return {};
}

export function copyPreferenceToProfile(user: User, record: TaggedRecord): User {
  const change = getProfileChange(record);
  return { ...user, ...change, synced: { ...user.synced, ...change } };
}

/** The records for values that were set on the document. One in `changes` counts even if it equals the default. */
export function getUnsyncedPreferences(
  { language, level, synced }: User,
  updatedAt: number,
  changes: Partial<ProfilePreferences> = {},
): Preference[] {
  const preferences = [
    { id: 'language', value: language, updatedAt },
    { id: 'level', value: level, updatedAt },
  ] as const;
  return preferences.filter(({ id, value }) => id in changes || value !== synced[id]);
}
