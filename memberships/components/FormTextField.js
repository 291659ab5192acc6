import { useController } from 'react-hook-form';
import { TextField } from '../../common/components/TextField.js';

/** A `TextField` bound to the field `name` of the surrounding form. */
export function FormTextField({ name, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      autoCorrect={false}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
