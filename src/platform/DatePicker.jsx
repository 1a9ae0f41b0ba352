import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const IS_DIALOG = Platform.OS === 'android';

/**
 * Open while mounted: a dialog on Android, an inline calendar on iOS. `onChange` and `onClose`
 * must be stable, because a new handler resets Android's dialog to `value`.
 */
export const DatePicker = ({ onChange, onClose, ...pickerProps }) => {
  const handleValueChange = useCallback(
    (_event, date) => {
      if (IS_DIALOG) {
        onClose();
      }
      onChange(date);
    },
    [onChange, onClose],
  );

  return (
    <DateTimePicker
      mode="date"
      display={IS_DIALOG ? 'default' : 'inline'}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      {...pickerProps}
    />
  );
};
