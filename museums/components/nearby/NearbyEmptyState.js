import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../common/components/EmptyState.js';
import { useChosenArea } from '../../../map/hooks/useLocation.js';
import { choosePlace } from '../../../map/stores/locationStore.js';
import { useCoverageContext } from '../../../memberships/hooks/useCoverage.js';
import { isMembershipExpired } from '../../../memberships/rules/coverage.js';
import { useMuseums } from '../../hooks/useMuseums.js';
import { filterMuseumsByArea } from '../../rules/nearby.js';

function FilterEmptyState({ filterState: { filters, membership, clearFilters } }) {
  const navigation = useNavigation();
  const { memberships: allMemberships, now } = useCoverageContext();
  const memberships = membership ? [membership] : allMemberships;
  const needsCoverage = filters.isCoveredOnly || membership !== undefined;

  if (needsCoverage && memberships.length === 0) {
    return (
      <EmptyState
        icon="card"
        title="Add a membership first"
        message="“Covered only” shows the museums that honour your card, so it needs to know which card you hold."
        action={{ label: 'Add membership', onPress: () => navigation.navigate('MembershipForm') }}
      />
    );
  }
  if (needsCoverage && memberships.every((candidate) => isMembershipExpired(candidate, now))) {
    const [{ id: membershipId, homeMuseumName }] = memberships;
    return (
      <EmptyState
        icon="time"
        tone="negative"
        title={`Your ${homeMuseumName} card has expired`}
        message="If you have renewed it, enter the new date to see where it's honoured."
        action={{
          label: 'Update expiry date',
          onPress: () => navigation.navigate('MembershipForm', { membershipId, isRenewal: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel"
      title="No museums match"
      message="Turn off a filter to see more."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  );
}

/** Explains why the chosen area or the filters of `filterState` match no museum. */
export function NearbyEmptyState({ filterState }) {
  const museums = useMuseums();
  const area = useChosenArea();
  if (!area || filterMuseumsByArea(museums, area).length > 0) {
    return <FilterEmptyState filterState={filterState} />;
  }
  return (
    <EmptyState
      icon="map"
      title={`No museums listed in ${area.label}`}
      message="There may be some just beyond it."
      action={{
        label: 'Show the nearest',
        onPress: () => choosePlace({ ...area, areaCode: undefined }),
      }}
    />
  );
}
