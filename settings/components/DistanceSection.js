import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { SegmentedControl } from '../../common/components/SegmentedControl.js';
import { getUnresolvedResidence } from '../../memberships/rules/homeLocation.js';
import { useResidence, useUnits } from '../hooks/useSettings.js';
import { UNIT_LABELS } from '../rules/units.js';
import { updateSettings } from '../stores/settingsStore.js';
import { SettingsSection } from './SettingsSection.js';

const UNIT_OPTIONS = Object.entries(UNIT_LABELS).map(([value, label]) => ({ value, label }));

function describeResidence(residence) {
  if (!residence) return 'Add your home ZIP code or town';
  return getUnresolvedResidence(residence)
    ? `${residence.label} · not located yet`
    : residence.label;
}

export function DistanceSection() {
  const navigation = useNavigation();
  const units = useUnits();
  const residence = useResidence();
  return (
    <SettingsSection title="Distances">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(selectedUnits) => updateSettings({ units: selectedUnits })}
      />
      <ListGroup>
        <ListRow
          icon="home-outline"
          title="Where you live"
          subtitle={describeResidence(residence)}
          onPress={() => navigation.navigate('Residence')}
        />
      </ListGroup>
    </SettingsSection>
  );
}
