import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { TabScreen } from '../common/components/TabScreen.js';
import { useAndroidBack } from '../common/hooks/useAndroidBack.js';
import { useChosenPlace } from '../map/hooks/useLocation.js';
import { useLocationPolling } from '../map/hooks/useLocationPolling.js';
import { choosePlace, refreshLocation } from '../map/stores/locationStore.js';
import { NearbyList } from './components/nearby/NearbyList.js';
import { NearbyMap } from './components/nearby/NearbyMap.js';
import { NearbySubtitle } from './components/nearby/NearbySubtitle.js';
import { OriginChooser } from './components/nearby/OriginChooser.js';
import { useNearbyFilters } from './hooks/useNearbyFilters.js';
import { useNearbyMuseums } from './hooks/useNearbyMuseums.js';
import { addRecentPlace } from './stores/recentSearchStore.js';

export function NearbyScreen({ navigation }) {
  const chosenPlace = useChosenPlace();
  const filterState = useNearbyFilters();
  const results = useNearbyMuseums(filterState);
  // `list`, `map` or `chooser`.
  const [mode, setMode] = useState('list');
  const showList = () => setMode('list');
  const showChooser = () => setMode('chooser');

  useLocationPolling();
  useAndroidBack(useIsFocused() && results !== null && mode !== 'list', showList);
  // Another tab can choose a place or a card and then open this one to show its museums.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setMode((current) => (current === 'chooser' ? 'list' : current));
      }),
    [navigation],
  );

  const openMuseum = useCallback(
    (museum) => navigation.navigate('MuseumDetail', { museumId: museum.id }),
    [navigation],
  );

  function selectPlace(place) {
    choosePlace(place);
    addRecentPlace(place);
    showList();
  }

  function selectDeviceLocation() {
    choosePlace(null);
    refreshLocation({ shouldAsk: true });
    showList();
  }

  const subtitle = results && <NearbySubtitle summary={results.summary} onPress={showChooser} />;

  if (!results || mode === 'chooser') {
    return (
      <TabScreen title="Nearby" subtitle={subtitle}>
        <OriginChooser
          hasOrigin={results !== null}
          onSelectPlace={selectPlace}
          onUseDeviceLocation={selectDeviceLocation}
          // A position that arrives while the user types must not replace the field.
          onFocus={showChooser}
          onCancel={showList}
        />
      </TabScreen>
    );
  }

  // Another place or card resets the scroll offset and the camera; a new position does not.
  const resultsKey = [chosenPlace?.label, chosenPlace?.areaCode, filterState.membership?.id].join();
  const { items, markers, region } = results;
  const resultProps = { items, markers, region, filterState, onPressMuseum: openMuseum };

  if (mode === 'map') return <NearbyMap key={resultsKey} {...resultProps} onShowList={showList} />;
  return (
    <TabScreen title="Nearby" subtitle={subtitle}>
      <NearbyList
        key={resultsKey}
        {...resultProps}
        onUseDeviceLocation={selectDeviceLocation}
        onShowMap={() => setMode('map')}
      />
    </TabScreen>
  );
}
