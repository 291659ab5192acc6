import { FlatList, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { colors, spacing } from '../../common/theme.js';
import { DirectoryNotice } from './DirectoryNotice.js';
import { MuseumRow } from './MuseumRow.js';

const INITIAL_ROW_COUNT = 8;
const WINDOW_SCREEN_COUNT = 9;

const getItemKey = ({ museum }) => museum.id;
const selectKeyboardHeight = ({ isVisible, height }) => (isVisible ? height : 0);

/**
 * A virtualized list of `createMuseumItems` results that ends in `footer` and the directory
 * notice. `onPressMuseum` must be a stable function. Other props go to `ListComponent`.
 */
export function MuseumList({
  ListComponent = FlatList,
  items,
  selectedMuseumId,
  footer,
  rowStyle,
  onPressMuseum,
  ...listProps
}) {
  const keyboardHeight = useKeyboardState(selectKeyboardHeight);

  function renderRow({ item }) {
    const style = item.museum.id === selectedMuseumId ? [rowStyle, styles.selectedRow] : rowStyle;
    return <MuseumRow {...item} style={style} onPress={onPressMuseum} />;
  }

  return (
    <ListComponent
      testID="museum-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      // Android's default would detach a map in the header whenever it scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight + spacing.gutter }]}
      ListFooterComponent={
        <>
          {footer}
          <DirectoryNotice />
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.gutter },
  selectedRow: { borderColor: colors.link },
});
