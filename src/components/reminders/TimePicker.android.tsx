import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/selectors/deviceStatus';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { getNativePickerProps, type TimePickerProps } from './timePickerProps';

/** A row that opens Android's clock dialog. */
export function TimePicker(props: TimePickerProps) {
  const { t } = useTranslation();
  const time = useFormats().localTime(props.value);
  const { uses24HourClock } = useAppSelector(selectRegion);
  return (
    <ListRow
      icon="time-outline"
      title={t('reminders.time')}
      aria-label={t('reminders.changeTime', { time })}
      trailing={
        <Text preset="figure" color="accent">
          {time}
        </Text>
      }
      onPress={() => DateTimePickerAndroid.open({ ...getNativePickerProps(props), is24Hour: uses24HourClock })}
    />
  );
}
