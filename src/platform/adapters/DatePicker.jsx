import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * The system picker: inline on iOS, a dialog on Android.
 *
 * @param {import('../services').DatePickerProps} props
 */
export function DatePicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
  // Android reopens its dialog, losing the selection, whenever a callback changes identity.
  const callbacksRef = useRef({ onChange, onClose });
  useLayoutEffect(() => {
    callbacksRef.current = { onChange, onClose };
  });

  const handleDismiss = useCallback(() => callbacksRef.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event, date) => {
      if (Platform.OS === 'android') callbacksRef.current.onClose();
      callbacksRef.current.onChange(moment(date).format(VALUE_FORMATS[mode]));
    },
    [mode],
  );

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={moment(value, VALUE_FORMATS[mode]).toDate()}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
