import { StyleSheet } from 'react-native';
import { Pill } from '../../common/components/Pill.js';
import { PillRow } from '../../common/components/PillRow.js';
import { openTab } from '../../common/services/navigation.js';
import { spacing } from '../../common/theme.js';
import { useLocationStatus } from '../../map/hooks/useLocation.js';
import { refreshLocation } from '../../map/stores/locationStore.js';

const NO_MUSEUM_OPTION = { id: null, name: 'Somewhere else' };

/** Switches between the `museums` around the device. `onSelect` receives an id, or null for none. */
export function DeskMuseumPicker({ museums, selectedId, onSelect }) {
  const locationStatus = useLocationStatus();
  const options = museums.length > 0 ? [...museums, NO_MUSEUM_OPTION] : [];
  return (
    <PillRow style={styles.row}>
      {options.map(({ id, name }) => (
        <Pill
          key={id}
          role="radio"
          label={name}
          icon={id === selectedId ? 'location' : 'location-outline'}
          isSelected={id === selectedId}
          style={styles.pill}
          onPress={() => onSelect(id)}
        />
      ))}
      {locationStatus === 'notAsked' && (
        <Pill
          icon="navigate"
          label="Use my location"
          onPress={() => refreshLocation({ shouldAsk: true, isPrecise: true })}
        />
      )}
      {!selectedId && (
        <Pill icon="search" label="Find the museum I'm at" onPress={() => openTab('Search')} />
      )}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  // Leaves the next pill partly visible on a 320 pt screen.
  pill: { maxWidth: 250 },
});
