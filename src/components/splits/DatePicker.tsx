import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '../../context/ThemeContext';
import { ListRow } from '../common/ListRow';
import { getNativePickerProps, type DatePickerProps } from './datePickerProps';

/** A row with the compact date button of iOS. */
export function DatePicker(props: DatePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <ListRow
      icon="calendar-outline"
      title={props.label}
      accessory={
        <DateTimePicker
          {...getNativePickerProps(props)}
          display="compact"
          themeVariant={scheme}
          accentColor={colors.accent}
          accessibilityLabel={props.label}
        />
      }
    />
  );
}
