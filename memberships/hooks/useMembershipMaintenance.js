import { useEffect } from 'react';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { syncHomeLocation } from '../rules/homeLocation.js';
import { transformMemberships } from '../stores/membershipStore.js';
import { useMemberships } from './useMemberships.js';
import { usePassFileCleanup } from './usePassFileCleanup.js';
import { usePendingGeocodes } from './usePendingGeocodes.js';

function useHomeLocationSync() {
  const museums = useMuseums();
  // An imported backup can hold coordinates from an older dataset.
  const memberships = useMemberships();

  useEffect(() => {
    transformMemberships((membership) => syncHomeLocation(membership, museums));
  }, [museums, memberships]);
}

/** Runs for the whole session: keeps coverage origins current and removes a leftover pass file. */
export function useMembershipMaintenance() {
  usePendingGeocodes();
  useHomeLocationSync();
  usePassFileCleanup();
}
