import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormats } from '../../i18n/I18nProvider';
import { ListRow } from '../common/ListRow';
import { getNativePickerProps, type DatePickerProps } from './datePickerProps';

/** A row that opens Android's calendar dialog. */
export function DatePicker(props: DatePickerProps) {
  const formats = useFormats();
  return (
    <ListRow
      icon="calendar-outline"
      title={props.label}
      value={formats.date(props.value, 'medium')}
      onPress={() => DateTimePickerAndroid.open(getNativePickerProps(props))}
    />
  );
}
