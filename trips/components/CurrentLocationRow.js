import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { colors } from '../../common/theme.js';
import { useDevicePosition, useLocationStatus } from '../../map/hooks/useLocation.js';
import { refreshLocation } from '../../map/stores/locationStore.js';
import { CURRENT_LOCATION, isLocationBlocked } from '../rules/endpoints.js';

const SUBTITLES_BY_STATUS = {
  notAsked: 'Tap to allow location access.',
  locating: 'Finding you…',
  denied: 'Location is off for Rotunda. Tap to open Settings.',
  servicesOff: 'Location services are off. Tap to open Settings.',
  timedOut: "Your location couldn't be found. Tap to try again.",
};

export function CurrentLocationRow({ onSelect }) {
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();
  const status = useLocationStatus();
  const position = useDevicePosition();
  const isLocating = status === 'locating' && !position;

  const [selectLocation] = useExclusiveAction(async () => {
    const knownPosition = position ?? (await refreshLocation({ shouldAsk: true })).position;
    if (knownPosition && navigation.isFocused()) onSelect(CURRENT_LOCATION);
  });

  return (
    <ListGroup>
      <ListRow
        icon={position ? 'navigate' : 'navigate-outline'}
        title={CURRENT_LOCATION.label}
        subtitle={position ? undefined : SUBTITLES_BY_STATUS[status]}
        accessory={isLocating ? <ActivityIndicator color={colors.secondary} aria-hidden /> : null}
        onPress={isLocationBlocked(status) ? openSystemSettings : selectLocation}
      />
    </ListGroup>
  );
}
