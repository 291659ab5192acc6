import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../common/components/EmptyState.js';
import { openTab } from '../../common/services/navigation.js';
import { spacing } from '../../common/theme.js';

// In screen heights. Each mounted row holds gesture handlers, so the default of 21 is wasteful.
const WINDOW_SIZE = 7;
const NEARBY_ACTION = {
  label: 'Find museums nearby',
  icon: 'compass-outline',
  onPress: () => openTab('Nearby'),
};

/** A virtualized list of records with an `id`. `emptyState` is `{ icon, title, message }`. */
export function RecordList({ emptyState, ...listProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState {...emptyState} action={NEARBY_ACTION} style={styles.empty} />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
