import type { GoalInProgress } from '../domain/goals/goalStatus';
import { localize, type Language } from '../domain/language';
import type { PlannedReminder } from '../domain/reminders/plan';
import { translatorFor } from './translator';

interface ReminderTextInputs {
  goal: GoalInProgress;
  minutes: number;
  language: Language;
}

/** Every scheduled reminder names the current day: the goal only advances by a class, which reschedules them. */
export function formatReminder({ slot }: PlannedReminder, { goal, minutes, language }: ReminderTextInputs) {
  const t = translatorFor(language);
  return {
    title: localize(goal.programme.title, language),
    body: t(`reminders.notification.${slot}`, {
      day: goal.enrollment.currentDay,
      minutes: t('common.minutes', { count: minutes }),
    }),
  };
}
