import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { formatDate } from '../../common/rules/format.js';
import { memoizeByReference } from '../../common/rules/memoize.js';
import { spacing } from '../../common/theme.js';
import { useVisits } from '../hooks/useVisits.js';
import { groupVisitsByMonth } from '../rules/visitHistory.js';
import { RecordList } from './RecordList.js';
import { VisitRow } from './VisitRow.js';
import { VisitTotals } from './VisitTotals.js';

const EMPTY_STATE = {
  icon: 'footsteps-outline',
  title: 'No visits yet',
  message: 'Check in at a museum, or mark it visited, to keep the date, a rating and a note here.',
};

// Unlike `useMemo`, this cache survives a switch between the two lists.
const getListItems = memoizeByReference(groupVisitsByMonth);

const MonthHeader = memo(function MonthHeader({ month }) {
  return <SectionHeader title={formatDate(month, 'MMMM yyyy')} style={styles.monthHeader} />;
});

function renderItem({ item }) {
  return item.localDate ? <VisitRow visit={item} /> : <MonthHeader month={item.month} />;
}

export function VisitedList() {
  const visits = useVisits();
  return (
    <RecordList
      data={getListItems(visits)}
      renderItem={renderItem}
      emptyState={EMPTY_STATE}
      ListHeaderComponent={visits.length > 0 ? <VisitTotals visits={visits} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: spacing.sm, paddingBottom: 10 },
});
