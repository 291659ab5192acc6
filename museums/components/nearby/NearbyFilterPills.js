import { StyleSheet } from 'react-native';
import { Pill } from '../../../common/components/Pill.js';
import { PillRow } from '../../../common/components/PillRow.js';
import { PROGRAM_CODES } from '../../../common/rules/programs.js';

/** `filterState` is the result of `useNearbyFilters`. */
export function NearbyFilterPills({ filterState, style }) {
  const { filters, membership, toggleFilter, toggleProgram, clearMembership } = filterState;
  return (
    <PillRow style={style}>
      {membership ? (
        <Pill
          isSelected
          icon="card"
          label={membership.homeMuseumName}
          aria-label={`Only your ${membership.homeMuseumName} card`}
          trailingIcon="close"
          style={styles.membershipPill}
          onPress={clearMembership}
        />
      ) : (
        <Pill
          icon="checkmark-circle-outline"
          label="Covered only"
          isSelected={filters.isCoveredOnly}
          onPress={() => toggleFilter('isCoveredOnly')}
        />
      )}
      <Pill
        icon="time-outline"
        label="Open now"
        isSelected={filters.isOpenNow}
        onPress={() => toggleFilter('isOpenNow')}
      />
      {PROGRAM_CODES.map((program) => (
        <Pill
          key={program}
          label={program}
          isSelected={filters.programs.includes(program)}
          onPress={() => toggleProgram(program)}
        />
      ))}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  membershipPill: { maxWidth: 240 },
});
