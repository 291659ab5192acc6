import { useEffect, useMemo } from 'react';
import { Banner } from '../common/components/Banner.js';
import { useDevicePosition, useLocationStatus } from '../map/hooks/useLocation.js';
import { refreshLocation } from '../map/stores/locationStore.js';
import { useMuseums } from '../museums/hooks/useMuseums.js';
import { ExpiryNotice } from './components/CardNotices.js';
import { FooterScreen } from './components/FooterScreen.js';
import { MissingMembership } from './components/MissingMembership.js';
import { PassConfirmation } from './components/PassConfirmation.js';
import { PassMuseumList } from './components/PassMuseumList.js';
import { PassPreview } from './components/PassPreview.js';
import { useCoverageContext } from './hooks/useCoverage.js';
import { useMembership } from './hooks/useMemberships.js';
import { isMembershipExpired } from './rules/coverage.js';
import { findPassMuseums } from './rules/passRequest.js';

function PrivacyNotice({ hasMuseums }) {
  const museumDetails = hasMuseums
    ? ", and each museum's name, town, map position and any “confirm” mark,"
    : '';
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title="What will be sent"
      message={`The card details above${museumDetails} go to Rotunda's server to make the pass. It keeps nothing. Your exact location and photos aren't sent.`}
    />
  );
}

function WalletPass({ membership }) {
  const museums = useMuseums();
  const position = useDevicePosition();
  const isLocating = useLocationStatus() === 'locating' && !position;
  const { residence, now } = useCoverageContext();
  const passMuseums = useMemo(
    () => findPassMuseums({ museums, membership, position, residence, now }),
    [museums, membership, position, residence, now],
  );
  const museumProps = { passMuseums, isLocating };
  const isValid = !isMembershipExpired(membership, now);

  useEffect(() => {
    refreshLocation();
  }, []);

  // A renewal makes the added pass outdated, so the key resets the outcome.
  const confirmation = (
    <PassConfirmation key={membership.expiry} membership={membership} {...museumProps} />
  );

  return (
    <FooterScreen footer={isValid && confirmation}>
      <PassPreview membership={membership} />
      <ExpiryNotice membership={membership} />
      {isValid && <PassMuseumList {...museumProps} />}
      {isValid && <PrivacyNotice hasMuseums={passMuseums.length > 0} />}
    </FooterScreen>
  );
}

export function WalletPassScreen({ route }) {
  const membership = useMembership(route.params.membershipId);
  return membership ? <WalletPass membership={membership} /> : <MissingMembership />;
}
