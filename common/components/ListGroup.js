import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, surfaces } from '../theme.js';

/** A card of rows with separators between them. */
export function ListGroup({ children, style }) {
  return (
    <View style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...surfaces.card, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: spacing.card, backgroundColor: colors.border },
});
