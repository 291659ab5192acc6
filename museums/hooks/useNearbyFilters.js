import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useMembership } from '../../memberships/hooks/useMemberships.js';
import { DEFAULT_FILTERS } from '../rules/museumItems.js';

/**
 * Holds the filters that the list and the map share. `membership` is the card that
 * `route.params.membershipId` selects, and is undefined once that card is deleted.
 */
export function useNearbyFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const membership = useMembership(params?.membershipId);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  function toggleFilter(filterName) {
    setFilters((current) => ({ ...current, [filterName]: !current[filterName] }));
  }

  function toggleProgram(program) {
    setFilters(({ programs, ...otherFilters }) => ({
      ...otherFilters,
      programs: programs.includes(program)
        ? programs.filter((other) => other !== program)
        : [...programs, program],
    }));
  }

  function clearMembership() {
    navigation.setParams({ membershipId: undefined });
  }

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    clearMembership();
  }

  return { filters, membership, toggleFilter, toggleProgram, clearMembership, clearFilters };
}
