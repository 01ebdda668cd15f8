import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Badge } from '../components/common/Badge';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ListGroup } from '../components/common/ListGroup';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { SwitchRow } from '../components/common/SwitchRow';
import { Text } from '../components/common/Text';
import { NextReminder } from '../components/reminders/NextReminder';
import { PermissionNotice } from '../components/reminders/PermissionNotice';
import { TimePicker } from '../components/reminders/TimePicker';
import { UnsavedReminderSheet } from '../components/reminders/UnsavedReminderSheet';
import { WeekdayPicker } from '../components/reminders/WeekdayPicker';
import { useServices } from '../context/ServicesContext';
import { isDailyGoal } from '../domain/goals/weeklyPace';
import { ReminderSchema } from '../domain/records/goalRecords';
import {
  DEFAULT_REMINDER,
  getReminderWeekdays,
  hasNudge,
  NUDGE_TIME,
  type ReminderSettings,
} from '../domain/reminders/plan';
import { useAppNavigation } from '../hooks/common/useAppNavigation';
import { useCurrentGoal } from '../hooks/goals/useGoals';
import { useNotificationPermission } from '../hooks/reminders/useNotificationPermission';
import { useFormats } from '../i18n/I18nProvider';
import { showToast } from '../services/toast';
import { saveReminder } from '../state/actions/reminders';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectReminder } from '../state/selectors/learner';
import type { ScreenProps } from '../types/routes';

export function ReminderSetupScreen({ route, navigation }: ScreenProps<'ReminderSetup'>) {
  const { t } = useTranslation();
  const { push } = useServices();
  if (push) return <ReminderForm afterEnrolling={route.params?.afterEnrolling ?? false} />;
  return (
    <Screen exit="back" title={t('reminders.title')}>
      <EmptyState
        icon="notifications-off-outline"
        title={t('reminders.unavailable.title')}
        message={t('reminders.unavailable.message')}
        action={{ label: t('common.actions.continue'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

function ReminderForm({ afterEnrolling }: { afterEnrolling: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const savedReminder = useAppSelector(selectReminder);
  const goal = useCurrentGoal();
  // Settings shows a missing reminder as off, so the switch defaults to on only after enrolling.
  const saved: ReminderSettings = savedReminder ?? { ...DEFAULT_REMINDER, enabled: false };
  const [draft, setDraft] = useState(afterEnrolling && !savedReminder ? DEFAULT_REMINDER : saved);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  /** What the picker shows. Unlike `draft.localTime`, it can be incomplete. */
  const [timeInput, setTimeInput] = useState(draft.localTime);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'saved' | 'failed'>('idle');
  const { isDenied, requestPermission } = useNotificationPermission(draft.enabled);
  const isTimeInvalid = draft.enabled && timeInput !== draft.localTime;
  const weeklyCourse = goal.status === 'active' && !isDailyGoal(goal.programme) ? goal.programme : undefined;
  const isValid = !isTimeInvalid && !(draft.enabled && draft.weekdays?.length === 0);
  const isDirty =
    draft.enabled !== saved.enabled || draft.localTime !== saved.localTime || !isEqual(draft.weekdays, saved.weekdays);

  usePreventRemove(isDirty && saveStatus !== 'saving' && saveStatus !== 'saved', ({ data }) =>
    setBlockedAction(data.action),
  );

  // Going back waits for the render in which `usePreventRemove` is disabled.
  useEffect(() => {
    if (saveStatus === 'saved' && navigation.isFocused()) navigation.goBack();
  }, [saveStatus, navigation]);

  function changeTime(localTime: string) {
    setTimeInput(localTime);
    if (v.is(ReminderSchema.entries.localTime, localTime)) setDraft({ ...draft, localTime });
  }

  async function saveDraft() {
    setBlockedAction(null);
    setSaveStatus('saving');
    const isScheduled = await dispatch(saveReminder(draft));
    if (!isScheduled) return setSaveStatus('failed');
    if (!isDenied)
      showToast(
        draft.enabled ? t('reminders.saved', { time: formats.localTime(draft.localTime) }) : t('reminders.savedOff'),
      );
    setSaveStatus('saved');
  }

  const footer = (
    <>
      {saveStatus === 'failed' && <Notice tone="danger" message={t('reminders.scheduleFailed')} />}
      <Button
        label={t('common.actions.save')}
        busy={saveStatus === 'saving'}
        disabled={!isValid}
        onPress={() => void saveDraft()}
      />
    </>
  );

  return (
    <Screen exit={afterEnrolling ? 'close' : 'back'} title={t('reminders.title')} footer={footer}>
      <Column gap="sm">
        {afterEnrolling && <Badge label={t('reminders.enrolled')} icon="checkmark-circle" tone="success" />}
        <Text preset="title" role="heading">
          {t('reminders.heading')}
        </Text>
        <Text color="muted">{t('reminders.intro')}</Text>
      </Column>
      {isDenied && <PermissionNotice onRecheck={requestPermission} />}
      <ListGroup
        footnote={
          draft.enabled && hasNudge(draft.localTime)
            ? t('reminders.nudge', { time: formats.localTime(NUDGE_TIME) })
            : undefined
        }
      >
        <SwitchRow
          icon="notifications-outline"
          title={t(weeklyCourse ? 'reminders.weekdays.switch' : 'reminders.switch')}
          value={draft.enabled}
          onChange={(enabled) => setDraft({ ...draft, enabled })}
        />
        {draft.enabled && <TimePicker value={timeInput} onChange={changeTime} />}
      </ListGroup>
      {isTimeInvalid && <Notice tone="danger" message={t('reminders.invalidTime')} />}
      {draft.enabled && weeklyCourse && (
        <WeekdayPicker
          weekdays={getReminderWeekdays(draft, weeklyCourse)}
          advisedCount={weeklyCourse.daysPerWeek}
          onChange={(weekdays) => setDraft({ ...draft, weekdays })}
        />
      )}
      {draft.enabled && isValid && !isDenied && <NextReminder reminder={draft} />}
      <UnsavedReminderSheet
        blockedAction={blockedAction}
        canSave={isValid}
        onSave={() => void saveDraft()}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
