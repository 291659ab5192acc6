import { Banner } from '../common/components/Banner.js';
import { Button } from '../common/components/Button.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { useUnits } from '../settings/hooks/useSettings.js';
import { useCheckIn } from '../visits/hooks/useCheckIn.js';
import { DeskDetails } from './components/DeskDetails.js';
import { DeskMuseumPicker } from './components/DeskMuseumPicker.js';
import { DeskPhotos } from './components/DeskPhotos.js';
import { DeskStatement } from './components/DeskStatement.js';
import { MembershipCard } from './components/MembershipCard.js';
import { MissingMembership } from './components/MissingMembership.js';
import { useCoverageContext } from './hooks/useCoverage.js';
import { useDeskDisplay } from './hooks/useDeskDisplay.js';
import { useDeskMuseum } from './hooks/useDeskMuseum.js';
import { getGradientIndex } from './rules/cardAppearance.js';
import { createDeskStatement, selectDeskMembership } from './rules/desk.js';
import { listCardPhotos } from './services/cardPhotos.js';

function CheckInButton({ museum }) {
  const { checkIn, isCheckingIn } = useCheckIn();
  return (
    <Button
      label="Check in"
      icon="location"
      isBusy={isCheckingIn}
      onPress={() => checkIn(museum)}
    />
  );
}

export function DeskScreen({ route: { params = {} } }) {
  const units = useUnits();
  const coverageContext = useCoverageContext();
  const { museum, nearbyMuseums, selectedId, selectMuseumId } = useDeskMuseum(params.museumId);
  useDeskDisplay();

  const query = { ...coverageContext, museum };
  const membership = selectDeskMembership({ ...query, preferredId: params.membershipId });
  if (!membership) return <MissingMembership />;

  const statement = createDeskStatement({ ...query, membership, units });
  const photos = listCardPhotos(membership);
  return (
    <ScrollScreen>
      {!params.museumId && (
        <DeskMuseumPicker
          museums={nearbyMuseums}
          selectedId={selectedId}
          onSelect={selectMuseumId}
        />
      )}
      <MembershipCard
        membership={membership}
        gradientIndex={getGradientIndex(membership, coverageContext.memberships)}
      />
      <DeskStatement statement={statement} museum={museum} membershipId={membership.id} />
      {statement.needsProofOfResidence && (
        <Banner
          icon="id-card-outline"
          title="Have proof of residence ready"
          message="This museum asks for ID that shows your home address."
        />
      )}
      {photos.length > 0 && <DeskPhotos key={membership.id} photos={photos} />}
      {museum && <CheckInButton museum={museum} />}
      <DeskDetails
        membership={membership}
        benefitText={statement.benefitText}
        hasPhotos={photos.length > 0}
      />
    </ScrollScreen>
  );
}
