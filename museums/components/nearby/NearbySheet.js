import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../common/components/Pill.js';
import { SHEET_CHROME_PROPS } from '../../../common/components/SheetChrome.js';
import { Text } from '../../../common/components/Text.js';
import { formatCount } from '../../../common/rules/format.js';
import { colors, spacing } from '../../../common/theme.js';
import { useChosenArea, useOrigin } from '../../../map/hooks/useLocation.js';
import { getOriginName } from '../../rules/museumText.js';
import { filterItemsByRegion } from '../../rules/nearby.js';
import { MuseumList } from '../MuseumList.js';
import { NearbyEmptyState } from './NearbyEmptyState.js';

function SheetTitles({ museumCount, isRegionSearched }) {
  const origin = useOrigin();
  const defaultTitle = useChosenArea()?.label ?? 'Nearest museums';
  return (
    <View style={styles.titles}>
      <Text variant="section" role="heading" aria-live="polite" numberOfLines={1}>
        {isRegionSearched ? `${formatCount(museumCount, 'museum')} here` : defaultTitle}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {origin ? `Distances from ${getOriginName(origin) ?? 'your location'}` : 'Sorted by name'}
      </Text>
    </View>
  );
}

/** Lists the `items` in `searchedRegion`, or all of them, with the selected museum first. */
export function NearbySheet({
  items,
  searchedRegion,
  selectedMuseumId,
  filterState,
  onPressMuseum,
  onShowList,
  ...sheetProps
}) {
  const listRef = useRef(null);

  const regionItems = useMemo(
    () => (searchedRegion ? filterItemsByRegion(items, searchedRegion) : items),
    [items, searchedRegion],
  );
  const listedItems = useMemo(() => {
    const selectedItem = items.find(({ museum }) => museum.id === selectedMuseumId);
    if (!selectedItem) return regionItems;
    return [selectedItem, ...regionItems.filter((item) => item !== selectedItem)];
  }, [items, regionItems, selectedMuseumId]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedMuseumId, searchedRegion, filterState.filters]);

  const emptyState =
    items.length === 0 ? (
      <NearbyEmptyState filterState={filterState} />
    ) : (
      <Text style={styles.emptyMessage}>Zoom out or move the map, then search again.</Text>
    );

  return (
    <BottomSheet {...SHEET_CHROME_PROPS} enableDynamicSizing={false} {...sheetProps}>
      <View style={styles.header}>
        <SheetTitles museumCount={regionItems.length} isRegionSearched={searchedRegion !== null} />
        <Pill icon="list" label="List" aria-label="Show list" onPress={onShowList} />
      </View>
      <MuseumList
        ref={listRef}
        ListComponent={BottomSheetFlatList}
        items={listedItems}
        selectedMuseumId={selectedMuseumId}
        rowStyle={styles.row}
        ListEmptyComponent={emptyState}
        onPressMuseum={onPressMuseum}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  row: { backgroundColor: colors.background },
  emptyMessage: { paddingTop: spacing.md, textAlign: 'center' },
});
