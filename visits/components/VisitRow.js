import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { formatDate } from '../../common/rules/format.js';
import { spacing, surfaces } from '../../common/theme.js';
import { CategoryTile } from '../../museums/components/CategoryTile.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { describeListing } from '../../museums/rules/detailText.js';
import { openVisitEditor, removeVisit } from '../hooks/visitActions.js';
import { SwipeToDelete } from './SwipeToDelete.js';
import { describeReview, VisitReview } from './VisitReview.js';

export const VisitRow = memo(function VisitRow({ visit }) {
  const museum = useMuseum(visit.museumId);
  const name = museum?.name ?? visit.museumName;
  const listing = describeListing(museum);
  return (
    <SwipeToDelete
      onPress={() => openVisitEditor(visit, { hasMuseumLink: true })}
      onDelete={() => removeVisit(visit.id)}
    >
      {(rowProps) => (
        <Touchable
          testID="visit-row"
          aria-label={[name, listing, formatDate(visit.localDate), describeReview(visit)].join(
            ', ',
          )}
          style={styles.row}
          {...rowProps}
        >
          <CategoryTile category={museum?.category} />
          <View style={styles.content}>
            <Text variant="rowTitle">{name}</Text>
            <Text variant="secondary">{`${listing} · ${formatDate(visit.localDate, 'MMM d')}`}</Text>
            <VisitReview visit={visit} />
          </View>
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { ...surfaces.card, flexDirection: 'row', gap: spacing.md, padding: spacing.card },
  content: { flex: 1, gap: 1 },
});
