import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { Touchable } from '../../common/components/Touchable.js';
import { formatDate } from '../../common/rules/format.js';
import { colors, spacing } from '../../common/theme.js';
import { openVisitEditor } from '../hooks/visitActions.js';
import { describeReview, VisitReview } from './VisitReview.js';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

const PastVisitRow = memo(function PastVisitRow({ visit }) {
  const date = formatDate(visit.localDate);
  return (
    <Touchable
      aria-label={`Visit on ${date}, ${describeReview(visit)}`}
      style={styles.row}
      onPress={() => openVisitEditor(visit)}
    >
      <View style={styles.content}>
        <Text variant="rowTitle">{date}</Text>
        <VisitReview visit={visit} />
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </Touchable>
  );
});

/** The `visits` to one museum, as rows of a `Panel`. */
export function PastVisits({ visits }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {visits.slice(0, rowCount).map((visit) => (
        <PastVisitRow key={visit.id} visit={visit} />
      ))}
      {visits.length > rowCount && (
        <TextButton
          label="Show earlier visits"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { flex: 1 },
});
