import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];
const buildProps = () => ({
  mode: 'date',
  value: '2027-05-23',
  onChange: jest.fn(),
  onClose: jest.fn(),
});

afterEach(() => jest.restoreAllMocks());

test('a picked day is reported as a local date', () => {
  const props = buildProps();
  render(<DatePicker {...props} />);
  getPickerProps().onValueChange({}, new Date(2027, 5, 6, 23, 30));
  expect(props.onChange).toHaveBeenCalledWith('2027-06-06');
});

test('the Android dialog closes once a day is picked', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const props = buildProps();
  render(<DatePicker {...props} />);
  getPickerProps().onValueChange({}, new Date(2027, 5, 6));
  expect(props.onClose).toHaveBeenCalled();
});

test('new callbacks from the parent do not reach the native picker as a change', () => {
  const { rerender } = render(<DatePicker {...buildProps()} />);
  const { onValueChange } = getPickerProps();
  rerender(<DatePicker {...buildProps()} />);
  expect(getPickerProps().onValueChange).toBe(onValueChange);
});
