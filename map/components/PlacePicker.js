import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../common/components/SearchField.js';
import { spacing } from '../../common/theme.js';
import { usePlaceSearch } from '../hooks/usePlaceSearch.js';
import { isLocality } from '../rules/placeSchema.js';
import { PlaceSuggestions } from './PlaceSuggestions.js';

/**
 * A controlled text field with geocoded suggestions below it. Other props go to the field.
 * `isSuggesting={false}` suspends look-ups, for a `value` that is already a picked place.
 */
export function PlacePicker({
  value,
  isSuggesting = true,
  isLocalityOnly = false,
  offlineMessage,
  onSelectPlace,
  ...fieldProps
}) {
  const placeSearch = usePlaceSearch(isSuggesting ? value : '');
  const places = isLocalityOnly ? placeSearch.places.filter(isLocality) : placeSearch.places;

  function selectFirstPlace() {
    if (placeSearch.status === 'success' && places.length > 0) onSelectPlace(places[0]);
  }

  return (
    <View style={styles.picker}>
      <SearchField
        icon="location-outline"
        placeholder="Town, ZIP or postal code"
        autoCapitalize="words"
        value={value}
        onSubmitEditing={selectFirstPlace}
        {...fieldProps}
      />
      <PlaceSuggestions
        placeSearch={{ ...placeSearch, places }}
        offlineMessage={offlineMessage}
        onSelectPlace={onSelectPlace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
