import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListGroup } from '../../../common/components/ListGroup.js';
import { ListRow } from '../../../common/components/ListRow.js';
import { ScrollScreen } from '../../../common/components/ScrollScreen.js';
import { SectionHeader } from '../../../common/components/SectionHeader.js';
import { Text } from '../../../common/components/Text.js';
import { Touchable } from '../../../common/components/Touchable.js';
import { PROGRAMS } from '../../../common/rules/programs.js';
import { spacing, surfaces } from '../../../common/theme.js';
import { useMuseums } from '../../hooks/useMuseums.js';
import { CATEGORIES } from '../../rules/categories.js';
import { CategoryTile } from '../CategoryTile.js';
import { RecentSearches } from './RecentSearches.js';

const MIN_CATEGORY_WIDTH = 135;

function CategoryGrid({ onSelectScope }) {
  const museums = useMuseums();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {Object.entries(CATEGORIES).map(([category, { label }]) => {
        const museumCount = museums.filter((museum) => museum.category === category).length;
        if (museumCount === 0) return null;
        return (
          <Touchable
            key={category}
            aria-label={`${label}, ${museumCount} listed`}
            style={[styles.category, { flexBasis: MIN_CATEGORY_WIDTH * fontScale }]}
            onPress={() => onSelectScope({ label, category })}
          >
            <CategoryTile category={category} />
            <View style={styles.categoryText}>
              <Text variant="rowTitle">{label}</Text>
              <Text variant="secondary">{`${museumCount} listed`}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The idle state. `onSelectScope` receives `{ label, category }` or `{ label, program }`. */
export function SearchHome({ onSelectSearch, onSelectScope }) {
  return (
    <ScrollScreen keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <RecentSearches onSelectSearch={onSelectSearch} />
      <View style={styles.section}>
        <SectionHeader title="Browse by category" />
        <CategoryGrid onSelectScope={onSelectScope} />
      </View>
      <View style={styles.section}>
        <SectionHeader title="Browse by program" />
        <ListGroup>
          {Object.entries(PROGRAMS).map(([program, { name }]) => (
            <ListRow
              key={program}
              title={program}
              subtitle={name}
              onPress={() => onSelectScope({ label: program, program })}
            />
          ))}
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 10 },
  section: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  category: {
    ...surfaces.card,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  categoryText: { flex: 1 },
});
