import { clear as clearFakeFiles } from 'idb-keyval';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { Logo } from '../../common/components/Logo.js';
import { Panel } from '../../common/components/Panel.js';
import { Pill } from '../../common/components/Pill.js';
import { Text } from '../../common/components/Text.js';
import { serializeState } from '../../common/rules/storedState.js';
import { colors, shadows, spacing } from '../../common/theme.js';
import { createSampleStates } from '../sampleData.js';
import {
  LOCATION_PRESETS,
  readSimulatedLocation,
  writeSimulatedLocation,
} from './simulatedLocation.js';
import { WidgetPreview } from './WidgetPreview.js';

const CONTROLS_WIDTH = 330;

function initializeLocation() {
  writeSimulatedLocation(readSimulatedLocation() ?? LOCATION_PRESETS.Chicago);
  return readSimulatedLocation();
}

/** The desktop page: the app in a phone-sized iframe, with development controls beside it. */
export function PreviewFrame() {
  const [location, setLocation] = useState(initializeLocation);
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp(nextLocation) {
    writeSimulatedLocation(nextLocation);
    setLocation(nextLocation);
    setLaunchCount(launchCount + 1);
  }

  async function replaceStoredData(statesByStoreName) {
    localStorage.clear();
    await clearFakeFiles();
    for (const [storeName, state] of Object.entries(statesByStoreName)) {
      localStorage.setItem(`rotunda:${storeName}`, serializeState(state, 1));
    }
    relaunchApp(location);
  }

  return (
    <View style={styles.page}>
      <iframe key={launchCount} title="Rotunda" src={window.location.pathname} style={phoneStyle} />
      <View style={styles.controls}>
        <View style={styles.brand}>
          <Logo size={30} />
          <Text variant="heading">Rotunda preview</Text>
        </View>
        <Panel title="Simulated location">
          <View style={styles.pills}>
            {Object.entries(LOCATION_PRESETS).map(([label, preset]) => (
              <Pill
                key={label}
                label={label}
                isSelected={JSON.stringify(preset) === JSON.stringify(location)}
                onPress={() => relaunchApp(preset)}
              />
            ))}
          </View>
        </Panel>
        <Panel title="Stored data">
          <Text variant="secondary">Both buttons replace what this browser has stored.</Text>
          <Button
            label="Load sample data"
            variant="secondary"
            onPress={() => replaceStoredData(createSampleStates(new Date()))}
          />
          <Button label="Fresh install" variant="secondary" onPress={() => replaceStoredData({})} />
        </Panel>
        <Text variant="secondary">Home Screen widget (Android layout)</Text>
        <WidgetPreview width={CONTROLS_WIDTH} height={200} />
      </View>
    </View>
  );
}

const phoneStyle = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: `8px solid ${colors.black}`,
  borderRadius: 32,
  background: colors.background,
  boxShadow: shadows.floating,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.control,
  },
  controls: { width: CONTROLS_WIDTH, maxHeight: '100%', overflowY: 'auto', gap: spacing.gutter },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
