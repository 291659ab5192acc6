import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../common/components/Banner.js';
import { Pill } from '../common/components/Pill.js';
import { SearchField } from '../common/components/SearchField.js';
import { TabScreen } from '../common/components/TabScreen.js';
import { useAndroidBack } from '../common/hooks/useAndroidBack.js';
import { useIsOnline } from '../common/hooks/useIsOnline.js';
import { OFFLINE_MESSAGE } from '../common/rules/requestErrors.js';
import { openTab } from '../common/services/navigation.js';
import { spacing } from '../common/theme.js';
import { choosePlace } from '../map/stores/locationStore.js';
import { SearchHome } from './components/search/SearchHome.js';
import { SearchResults } from './components/search/SearchResults.js';
import { useSearchIndexPreload } from './hooks/useSearchIndexPreload.js';
import { MAX_QUERY_LENGTH } from './rules/search.js';
import { addRecentPlace, addRecentSearch } from './stores/recentSearchStore.js';

function openPlace(place) {
  Keyboard.dismiss();
  addRecentPlace(place);
  choosePlace(place);
  openTab('Nearby');
}

/** Shows what limits the search: a browsed `scope`, or the lack of a connection. */
function SearchRestriction({ scope, onClearScope }) {
  const isOnline = useIsOnline();
  if (scope) {
    return (
      <Pill
        isSelected
        label={scope.label}
        trailingIcon="close"
        style={styles.scopePill}
        onPress={onClearScope}
      />
    );
  }
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={OFFLINE_MESSAGE}
      message="Only museum search works offline."
    />
  );
}

export function SearchScreen({ navigation }) {
  const [text, setText] = useState('');
  const [scope, setScope] = useState(null);
  const query = text.trim();
  const deferredQuery = useDeferredValue(query);
  const isTooLong = query.length > MAX_QUERY_LENGTH;
  const clearScope = useCallback(() => setScope(null), []);
  useSearchIndexPreload();
  useAndroidBack(useIsFocused() && scope !== null, clearScope);

  const openMuseum = useCallback(
    ({ id: museumId, name }) => {
      Keyboard.dismiss();
      addRecentSearch({ type: 'museum', label: name, museumId });
      navigation.navigate('MuseumDetail', { museumId });
    },
    [navigation],
  );

  function repeatSearch(search) {
    if (search.type === 'museum') openMuseum({ id: search.museumId, name: search.label });
    else if (search.type === 'place') openPlace(search);
    else setText(search.label);
  }

  function recordQuery() {
    if (query && !isTooLong) addRecentSearch({ type: 'text', label: query });
  }

  return (
    <TabScreen title="Search">
      <View style={styles.controls}>
        <SearchField
          aria-label="Search museums and places"
          placeholder={scope ? `Search in ${scope.label}` : 'Museum, town or ZIP code'}
          value={text}
          error={isTooLong ? `Use ${MAX_QUERY_LENGTH} characters or fewer.` : undefined}
          onChangeText={setText}
          onSubmitEditing={recordQuery}
        />
        <SearchRestriction scope={scope} onClearScope={clearScope} />
      </View>
      {deferredQuery || scope ? (
        <SearchResults
          query={deferredQuery}
          scope={scope}
          onPressMuseum={openMuseum}
          onSelectPlace={openPlace}
          onClearScope={clearScope}
        />
      ) : (
        <SearchHome onSelectSearch={repeatSearch} onSelectScope={setScope} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  scopePill: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
});
