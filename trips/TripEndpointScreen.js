import { useEffect, useLayoutEffect, useState } from 'react';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { SearchField } from '../common/components/SearchField.js';
import { openTab } from '../common/services/navigation.js';
import { PlaceSuggestions } from '../map/components/PlaceSuggestions.js';
import { refreshLocation } from '../map/stores/locationStore.js';
import { EndpointList, EndpointSection } from './components/EndpointList.js';
import { EndpointShortcuts } from './components/EndpointShortcuts.js';
import { useEndpointSearch } from './hooks/useEndpointSearch.js';
import { createPlaceEndpoint, ENDPOINT_FIELDS } from './rules/endpoints.js';

/** Picks the trip's `start` or `end`, as given by `route.params.field`. */
export function TripEndpointScreen({ navigation, route }) {
  const { field } = route.params;
  const [text, setText] = useState('');
  const query = text.trim();
  const { placeSearch, museumEndpoints } = useEndpointSearch(query);

  useLayoutEffect(() => {
    navigation.setOptions({ title: ENDPOINT_FIELDS[field].prompt });
  }, [navigation, field]);

  // The stored position dates from the last foreground event, which can be hours of driving ago.
  useEffect(() => {
    refreshLocation();
  }, []);

  const selectEndpoint = (endpoint) => openTab('Trip', { selection: { field, endpoint } });
  const selectPlace = (place) => selectEndpoint(createPlaceEndpoint(place));

  function selectFirstResult() {
    if (!placeSearch) selectEndpoint(museumEndpoints[0]);
    else if (placeSearch.status === 'success' && placeSearch.places.length > 0) {
      selectPlace(placeSearch.places[0]);
    }
  }

  return (
    <ScrollScreen>
      <SearchField
        autoFocus
        aria-label="Town, ZIP code or museum"
        placeholder="Town, ZIP code or museum"
        autoCapitalize="words"
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectFirstResult}
      />
      {!query && <EndpointShortcuts onSelect={selectEndpoint} />}
      {placeSearch && placeSearch.status !== 'idle' && (
        <EndpointSection title="Places">
          <PlaceSuggestions placeSearch={placeSearch} onSelectPlace={selectPlace} />
        </EndpointSection>
      )}
      <EndpointList title="Museums" endpoints={museumEndpoints} onSelect={selectEndpoint} />
    </ScrollScreen>
  );
}
