import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../common/components/ListGroup.js';
import { ListRow } from '../../../common/components/ListRow.js';
import { SectionHeader } from '../../../common/components/SectionHeader.js';
import { TextButton } from '../../../common/components/TextButton.js';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { clearRecentSearches, getRecentSearchKey } from '../../stores/recentSearchStore.js';

const ICONS_BY_TYPE = {
  text: 'time-outline',
  museum: 'business-outline',
  place: 'location-outline',
};

export function RecentSearches({ onSelectSearch }) {
  const searches = useRecentSearches();
  if (searches.length === 0) return null;

  const clearButton = (
    <TextButton
      label="Clear"
      aria-label="Clear recent searches"
      style={styles.clearButton}
      onPress={clearRecentSearches}
    />
  );
  return (
    <View style={styles.section}>
      <SectionHeader title="Recent" accessory={clearButton} />
      <ListGroup>
        {searches.map((search) => (
          <ListRow
            key={getRecentSearchKey(search)}
            icon={ICONS_BY_TYPE[search.type]}
            title={search.label}
            onPress={() => onSelectSearch(search)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -10 },
  clearButton: { alignItems: 'flex-end' },
});
