import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { categoryColors, radii, sizes } from '../../common/theme.js';
import { CATEGORIES } from '../rules/categories.js';

export function CategoryTile({ category = 'other' }) {
  const { foreground, background } = categoryColors[category];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={CATEGORIES[category].icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.categoryTile,
    height: sizes.categoryTile,
    borderRadius: radii.control,
  },
});
