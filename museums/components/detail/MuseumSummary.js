import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../common/components/Icon.js';
import { Text } from '../../../common/components/Text.js';
import { Touchable } from '../../../common/components/Touchable.js';
import { colors, spacing, surfaces } from '../../../common/theme.js';
import { describeListing } from '../../rules/detailText.js';
import { CategoryTile } from '../CategoryTile.js';

/** Identifies a museum. `storedName` is shown if `museum` is no longer in the dataset. */
export function MuseumSummary({ museum, storedName, onPress, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.summary} onPress={onPress} {...containerProps}>
      <CategoryTile category={museum?.category} />
      <View style={styles.text}>
        <Text variant="rowTitle">{museum?.name ?? storedName}</Text>
        <Text variant="secondary">{describeListing(museum)}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.secondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  summary: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
  },
  text: { flex: 1, gap: 1 },
});
