import { useExternalLinks } from '../../../common/hooks/useExternalLinks.js';
import { useCheckIn } from '../../../visits/hooks/useCheckIn.js';
import { ActionTile, ActionTileRow } from './ActionTile.js';

export function PrimaryActions({ museum }) {
  const { openDirections, callPhone, openWebsite } = useExternalLinks();
  const { checkIn, isCheckingIn } = useCheckIn();
  const { phone, website } = museum;
  return (
    <ActionTileRow>
      <ActionTile
        label="Directions"
        icon="navigate"
        variant="primary"
        onPress={() => openDirections({ to: museum })}
      />
      <ActionTile
        label="Check in"
        icon="location-outline"
        isBusy={isCheckingIn}
        onPress={() => checkIn(museum)}
      />
      {phone ? (
        <ActionTile label="Call" icon="call-outline" onPress={() => callPhone(phone)} />
      ) : null}
      {website ? (
        <ActionTile label="Website" icon="globe-outline" onPress={() => openWebsite(website)} />
      ) : null}
    </ActionTileRow>
  );
}
