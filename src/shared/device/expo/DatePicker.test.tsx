import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ExpoDatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = jest.mocked(
  Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker,
);

function openPicker() {
  const props = { label: 'Date', value: '2027-01-08', maximumDate: '2027-01-10' };
  const onPick = jest.fn();
  const onClose = jest.fn();
  render(<ExpoDatePicker {...props} onPick={onPick} onClose={onClose} />);
  return { onPick, onClose, nativeProps: nativePicker.mock.lastCall![0] };
}

it('opens on the given day, and allows all of the last day', () => {
  const { nativeProps } = openPicker();
  expect(nativeProps.value).toEqual(new Date(2027, 0, 8, 12));
  expect(nativeProps.maximumDate).toEqual(new Date(2027, 0, 10, 23, 59, 59, 999));
});

it.each([0, 23])('reports the day that was picked at %i:30', (hour) => {
  const { onPick, nativeProps } = openPicker();
  nativeProps.onValueChange({}, new Date(2027, 0, 9, hour, 30));
  expect(onPick).toHaveBeenCalledWith('2027-01-09');
});

it('closes after a pick on Android, and stays open on iOS, where a wheel’s turn is a pick', () => {
  const { onClose, nativeProps } = openPicker();
  nativeProps.onValueChange({}, new Date(2026, 11, 8, 12));
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
