import { EmptyState } from '../../../common/components/EmptyState.js';
import { openTab } from '../../../common/services/navigation.js';

export function UnlistedMuseumNotice({ storedName }) {
  return (
    <EmptyState
      icon="business-outline"
      title={storedName ? `${storedName} is no longer listed` : "This museum isn't listed"}
      message="It isn't in Rotunda's current museum data. It may still honour your card, so check with the museum or your program."
      action={{ label: 'See nearby museums', onPress: () => openTab('Nearby') }}
    />
  );
}
