import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { DiscardChangesSheet } from '../components/common/DiscardChangesSheet';
import { IconButton } from '../components/common/IconButton';
import { ListGroup } from '../components/common/ListGroup';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { DatePicker } from '../components/splits/DatePicker';
import { GapFields } from '../components/splits/GapFields';
import { MeasuringPicture, MeasuringSteps } from '../components/splits/MeasuringGuide';
import { SPLITS } from '../domain/catalogue/vocabulary';
import { MIN_CHECK_DATE } from '../domain/splits/checkForm';
import { useIsKeyboardVisible } from '../hooks/common/useIsKeyboardVisible';
import { useSplitsCheckForm } from '../hooks/splits/useSplitsCheckForm';
import { useFormats } from '../i18n/I18nProvider';
import { showToast } from '../services/toast';
import { removeRecord } from '../state/actions/records';
import { useAppDispatch } from '../state/hooks';
import type { ScreenProps } from '../types/routes';

export function SplitsCheckScreen({ route, navigation }: ScreenProps<'SplitsCheck'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useSplitsCheckForm(route.params);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(form.isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  // Going back waits for the render in which `usePreventRemove` is disabled.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveCheck() {
    if (isFinished || !form.saveMeasurement()) return;
    showToast(t('tracker.saved'));
    setIsFinished(true);
  }

  function removeCheck() {
    dispatch(removeRecord('measurements', route.params.date));
    showToast(t('tracker.remove.done'));
    setIsConfirmingRemoval(false);
    setIsFinished(true);
  }

  return (
    <Screen
      exit="close"
      title={t('tracker.title')}
      actions={
        !form.isNew && (
          <IconButton
            icon="trash-outline"
            label={t('tracker.remove.action')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
      footer={
        <>
          {form.dateError && <Notice tone="danger" message={t(`tracker.errors.${form.dateError}`)} />}
          <Button label={t('common.actions.save')} disabled={form.dateError !== undefined} onPress={saveCheck} />
        </>
      }
    >
      {/* On a small phone the keyboard leaves room only for the fields and their errors. */}
      {!isKeyboardVisible && (
        <>
          <ListGroup>
            <DatePicker
              label={t('tracker.date')}
              value={form.date}
              minDate={MIN_CHECK_DATE}
              maxDate={form.maxDate}
              onChange={form.changeDate}
            />
          </ListGroup>
          <SegmentedControl
            label={t('tracker.split')}
            options={SPLITS.map((value) => ({ value, label: t(`tracker.splits.${value}`) }))}
            value={form.split}
            onChange={form.setSplit}
          />

          <MeasuringPicture split={form.split} />
        </>
      )}
      <GapFields form={form} />
      <MeasuringSteps split={form.split} />
      <ConfirmSheet
        visible={isConfirmingRemoval}
        title={t('tracker.remove.title')}
        message={t('tracker.remove.message', { date: formats.date(route.params.date) })}
        confirmLabel={t('common.actions.delete')}
        destructive
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={removeCheck}
      />
      <DiscardChangesSheet blockedAction={blockedAction} onClose={() => setBlockedAction(null)} />
    </Screen>
  );
}
