import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { getNativePickerProps, type TimePickerProps } from './timePickerProps';

/** A row that opens Android's clock dialog. */
export function TimePicker(props: TimePickerProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="time-outline"
      title={t('reminders.time')}
      aria-label={t('reminders.changeTime', { time: props.value })}
      trailing={
        <Text preset="figure" color="accent">
          {props.value}
        </Text>
      }
      onPress={() => DateTimePickerAndroid.open({ ...getNativePickerProps(props), is24Hour: true })}
    />
  );
}
