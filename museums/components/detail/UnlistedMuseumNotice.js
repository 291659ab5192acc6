import { EmptyState } from '../../../common/components/EmptyState.js';
import { openTab } from '../../../common/services/navigation.js';

export function UnlistedMuseumNotice({ storedName }) {
  return (
    <EmptyState
      icon="business-outline"
      title={storedName ? `${storedName} is no longer listed` : "This museum isn't listed"}
      message="It isn't in Rotunda's current museum data. Anything you saved about it stays in your lists."
      action={{ label: 'See nearby museums', onPress: () => openTab('Nearby') }}
    />
  );
}
