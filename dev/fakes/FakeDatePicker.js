import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { PickerDialog } from '../../common/components/PickerDialog.js';
import { colors, radii, spacing } from '../../common/theme.js';

const LAST_FOUR_DIGIT_YEAR = new Date(9999, 0);
const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function FakeDatePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate = LAST_FOUR_DIGIT_YEAR,
  onConfirm,
  onCancel,
}) {
  const { type, pattern } = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, pattern));
  return (
    <PickerDialog
      title={title}
      onConfirm={() => (text ? onConfirm(parseISO(text)) : onCancel())}
      onCancel={onCancel}
    >
      <input
        type={type}
        aria-label="Date picker"
        min={minimumDate && format(minimumDate, pattern)}
        max={format(maximumDate, pattern)}
        value={text}
        style={inputStyle}
        onChange={(event) => setText(event.target.value)}
      />
    </PickerDialog>
  );
}

const inputStyle = {
  padding: spacing.card,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  background: colors.control,
  color: colors.text,
  colorScheme: 'dark',
  font: '16px Roboto, system-ui, sans-serif',
};
