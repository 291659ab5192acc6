import { EmptyState } from '../../common/components/EmptyState.js';
import { ScrollScreen } from '../../common/components/ScrollScreen.js';
import { openTab } from '../../common/services/navigation.js';

/** The body of a screen whose membership does not exist. */
export function MissingMembership() {
  return (
    <ScrollScreen>
      <EmptyState
        icon="card-outline"
        title="No card to show"
        message="Add your membership on the Card tab first."
        action={{ label: 'Go to Card', onPress: () => openTab('Card') }}
      />
    </ScrollScreen>
  );
}
