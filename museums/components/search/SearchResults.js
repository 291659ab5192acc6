import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../common/components/EmptyState.js';
import { SectionHeader } from '../../../common/components/SectionHeader.js';
import { Text } from '../../../common/components/Text.js';
import { TextButton } from '../../../common/components/TextButton.js';
import { formatCount } from '../../../common/rules/format.js';
import { sizes, spacing } from '../../../common/theme.js';
import { PlaceSuggestions } from '../../../map/components/PlaceSuggestions.js';
import { useOrigin } from '../../../map/hooks/useLocation.js';
import { useSearchResults } from '../../hooks/useSearchResults.js';
import { getOriginName } from '../../rules/museumText.js';
import { MuseumList } from '../MuseumList.js';

// Keeps the Places section above the keyboard.
const COLLAPSED_ROW_COUNT = 2;

function MuseumsHeader({ museumCount, onExpand }) {
  const originName = getOriginName(useOrigin());
  return (
    <View aria-live="polite">
      <SectionHeader
        title={formatCount(museumCount, 'museum')}
        accessory={onExpand && <TextButton label="Show all" onPress={onExpand} />}
        style={styles.sectionHeader}
      />
      {originName ? <Text variant="secondary">{`Distances from ${originName}`}</Text> : null}
    </View>
  );
}

function NoResults({ scope, onClearScope }) {
  return (
    <EmptyState
      icon="search"
      title={scope ? `No matches in ${scope.label}` : 'No matches'}
      message="Check the spelling, or try fewer words or the name of the town."
      action={scope && { label: 'Search all museums', onPress: onClearScope }}
    />
  );
}

/** Memoized, so that the field can show a keystroke before the results for it render. */
export const SearchResults = memo(function SearchResults({
  query,
  scope,
  onPressMuseum,
  onSelectPlace,
  onClearScope,
}) {
  const { items, placeSearch } = useSearchResults(query, scope);
  const [expandedQuery, setExpandedQuery] = useState(null);
  const listRef = useRef(null);
  const isCollapsed = placeSearch && items.length > COLLAPSED_ROW_COUNT && expandedQuery !== query;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, scope]);

  const header = (
    <MuseumsHeader
      museumCount={items.length}
      onExpand={isCollapsed ? () => setExpandedQuery(query) : undefined}
    />
  );
  const placesSection = placeSearch && (
    <View style={styles.places}>
      <SectionHeader title="Places" style={styles.sectionHeader} />
      <PlaceSuggestions placeSearch={placeSearch} onSelectPlace={onSelectPlace} />
    </View>
  );

  return (
    <MuseumList
      ref={listRef}
      items={isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items}
      ListHeaderComponent={items.length > 0 ? header : null}
      ListEmptyComponent={
        placeSearch ? null : <NoResults scope={scope} onClearScope={onClearScope} />
      }
      footer={placesSection}
      onPressMuseum={onPressMuseum}
    />
  );
});

const styles = StyleSheet.create({
  sectionHeader: { alignContent: 'center', minHeight: sizes.touchTarget, marginBottom: -10 },
  places: { gap: 10, marginBottom: spacing.sm },
});
