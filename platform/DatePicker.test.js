import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MINIMUM_DATE = new Date('2027-01-09T15:00:00Z');
const MAXIMUM_DATE = new Date('2027-02-09T15:00:00Z');

/** Confirms every dialog of a `datetime` picker on `date`, and returns the reported `Date`. */
function pickDate(date) {
  const onConfirm = jest.fn();
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
  render(
    <DatePicker
      title="Departure"
      mode="datetime"
      initialValue={date}
      minimumDate={MINIMUM_DATE}
      maximumDate={MAXIMUM_DATE}
      onConfirm={onConfirm}
    />,
  );
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onConfirm.mock.lastCall[0];
}

test.each([
  ['within the limits', '2027-01-16T15:00:00.000Z', '2027-01-16T15:00:00.000Z'],
  ['before minimumDate', '2027-01-09T14:00:00.000Z', '2027-01-09T15:00:00.000Z'],
  ['after maximumDate', '2027-02-09T16:00:00.000Z', '2027-02-09T15:00:00.000Z'],
])('clamps a time %s', (_description, timestamp, expectedTimestamp) => {
  expect(pickDate(new Date(timestamp)).toISOString()).toBe(expectedTimestamp);
});
