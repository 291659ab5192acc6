import { useController } from 'react-hook-form';
import { formatList } from '../../common/rules/formatList.js';
import { LocalityField } from './LocalityField.js';

/** `programs` are the selected programs that measure from the residence. */
export function ResidenceField({ programs }) {
  const { field, fieldState } = useController({ name: 'residence' });
  return (
    <LocalityField
      label="Your home ZIP code or town (optional)"
      hint={`${formatList(programs)} can exclude places close to where you live. Without this, Rotunda asks you to confirm with each one.`}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
