import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerDialog } from '../common/components/PickerDialog.js';
import { colors } from '../common/theme.js';

function IosDatePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
  minimumDate,
  maximumDate,
}) {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(date)}
      />
    </PickerDialog>
  );
}

// Android has no combined picker, so `datetime` opens the date dialog and then the time dialog.
function AndroidDatePicker({ mode, initialValue, onConfirm, onCancel, minimumDate, maximumDate }) {
  const openDateDialog = useEffectEvent(() => {
    const openTimeDialog = (value) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        onDismiss: onCancel,
        onError: onCancel,
        onValueChange: (_event, date) => onConfirm(date),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      minimumDate,
      maximumDate,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
    });
  });

  useEffect(() => {
    openDateDialog();
  }, []);
  return null;
}

const SystemDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

/** The system's picker, open while mounted. `mode` is `date` or `datetime`; values are `Date`s. */
export function DatePicker({ onConfirm, ...pickerProps }) {
  // Android's time dialog has no limits, and an untouched iOS picker returns `initialValue`.
  function confirmClampedDate(date) {
    const { minimumDate = minTime, maximumDate = maxTime } = pickerProps;
    onConfirm(clamp(date, { start: minimumDate, end: maximumDate }));
  }

  return <SystemDatePicker {...pickerProps} onConfirm={confirmClampedDate} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
