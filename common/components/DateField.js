import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import { getDeviceDate } from '../rules/calendar.js';
import { formatDate } from '../rules/format.js';
import { colors, typography } from '../theme.js';
import { controlStyles, Field } from './Field.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A field that opens the system's date picker. Every date is a `YYYY-MM-DD` string. While `value`
 * is empty, the field shows `placeholder` and the picker opens on `defaultDate`.
 */
export function DateField({
  value,
  defaultDate,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  onChange,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, error } = fieldProps;
  const text = value ? formatDate(value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date) {
    setIsPickerOpen(false);
    onChange(getDeviceDate(date));
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        style={[controlStyles.box, error && controlStyles.invalid]}
        onPress={openPicker}
      >
        <Text color={value ? colors.text : colors.placeholder} style={styles.text}>
          {text}
        </Text>
        <Icon name="calendar-outline" size={18} color={colors.secondary} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          mode="date"
          initialValue={parseISO(value || defaultDate)}
          minimumDate={minimumDate && parseISO(minimumDate)}
          maximumDate={maximumDate && endOfDay(parseISO(maximumDate))}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: typography.rowTitle.fontSize },
});
