import type { LearnerRecord } from '../../../src/domain/records/kinds';
import type { Preference } from '../../../src/domain/records/preferences';
import type { User } from '../firestore/documents';

// Language and level are preference records, which the user's document repeats. These keep the two in step.

export type Choices = User['synced'];

export const DEFAULT_CHOICES: Choices = { language: 'en', level: 'beginner' };

function choiceIn(record: LearnerRecord): Partial<Choices> {
  if (!('value' in record)) return {};
  const isSet = record.deletedAt === undefined;
  if (record.id === 'language') return { language: (isSet && record.value) || DEFAULT_CHOICES.language };
  if (record.id === 'level') return { level: isSet ? record.value : DEFAULT_CHOICES.level };
  return {};
}

export function mirror(user: User, record: LearnerRecord): User {
  const choice = choiceIn(record);
  return { ...user, ...choice, synced: { ...user.synced, ...choice } };
}

/** The records for choices made on the document itself. One just `chosen` counts even where it equals the default. */
export function unsyncedChoices(
  { language, level, synced }: User,
  updatedAt: number,
  chosen: Partial<Choices> = {},
): Preference[] {
  const choices = [
    { id: 'language', value: language, updatedAt },
    { id: 'level', value: level, updatedAt },
  ] as const;
  return choices.filter(({ id, value }) => id in chosen || value !== synced[id]);
}
