import { hasCoordinates } from '../../common/rules/geometry.js';
import { PlacePicker } from '../../map/components/PlacePicker.js';
import { convertPlaceToLocality, EMPTY_LOCALITY } from '../rules/locality.js';

/**
 * A town or postal code field whose `value` is `{ label, lat?, lon? }`. Typing reports the text
 * alone, which `usePendingGeocodes` resolves once stored; picking a suggestion adds coordinates.
 * Pass the value through `normalizeLocality` before storing it. Other props go to the text field.
 */
export function LocalityField({ value = EMPTY_LOCALITY, onChange, onSubmitEditing, ...props }) {
  const isResolved = hasCoordinates(value);
  return (
    <PlacePicker
      isLocalityOnly
      isSuggesting={!isResolved}
      icon={isResolved ? 'checkmark-circle' : 'location-outline'}
      enterKeyHint="done"
      offlineMessage="You can still save. Enter a ZIP code, or a town with its state or province, and it will be looked up when you're back online."
      value={value.label}
      onChangeText={(label) => onChange({ label })}
      onSelectPlace={(place) => onChange(convertPlaceToLocality(place))}
      // Overrides the picker's default, which would guess the first suggestion.
      onSubmitEditing={onSubmitEditing}
      {...props}
    />
  );
}
