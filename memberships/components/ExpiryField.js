import { useController } from 'react-hook-form';
import { DateField } from '../../common/components/DateField.js';

const EXPIRY_TEXT = {
  label: 'Expiry date',
  hint: 'If your card shows only a month, choose its last day.',
};
const RENEWAL_TEXT = {
  label: 'New expiry date',
  hint: 'Renew with your museum first, then check this date against your new card.',
};

/** `minimumExpiry` is an ISO date. */
export function ExpiryField({ isRenewal, minimumExpiry }) {
  const { field, fieldState } = useController({ name: 'expiry' });
  return (
    <DateField
      {...(isRenewal ? RENEWAL_TEXT : EXPIRY_TEXT)}
      error={fieldState.error?.message}
      value={field.value}
      defaultDate={minimumExpiry}
      minimumDate={minimumExpiry}
      onChange={field.onChange}
    />
  );
}
