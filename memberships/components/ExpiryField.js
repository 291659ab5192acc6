import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { controlStyles, Field } from '../../common/components/Field.js';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { useServices } from '../../common/hooks/useServices.js';
import { getDeviceDate } from '../../common/rules/calendar.js';
import { formatDate } from '../../common/rules/format.js';
import { colors, typography } from '../../common/theme.js';

/** `minimumExpiry` is an ISO date. */
export function ExpiryField({ label, hint, minimumExpiry }) {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ name: 'expiry' });
  const [isPicking, setIsPicking] = useState(false);
  const dateText = field.value ? formatDate(field.value) : 'Choose a date';

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(date) {
    setIsPicking(false);
    field.onChange(getDeviceDate(date));
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        style={[controlStyles.box, fieldState.invalid && controlStyles.invalid]}
        onPress={openPicker}
      >
        <Icon name="calendar-outline" size={18} color={colors.secondary} />
        <Text color={field.value ? colors.text : colors.placeholder} style={styles.date}>
          {dateText}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </Touchable>
      {isPicking && (
        <DatePicker
          title={label}
          mode="date"
          initialValue={parseISO(field.value || minimumExpiry)}
          minimumDate={parseISO(minimumExpiry)}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, fontSize: typography.rowTitle.fontSize },
});
