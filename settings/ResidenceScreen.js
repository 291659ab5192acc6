import { useState } from 'react';
import { Banner } from '../common/components/Banner.js';
import { Button } from '../common/components/Button.js';
import { Panel } from '../common/components/Panel.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { Text } from '../common/components/Text.js';
import { useDiscardGuard } from '../common/hooks/useDiscardGuard.js';
import { useIsOnline } from '../common/hooks/useIsOnline.js';
import { MAX_PLACE_QUERY_LENGTH } from '../map/rules/placeSchema.js';
import { LocalityField } from '../memberships/components/LocalityField.js';
import { getUnresolvedResidence } from '../memberships/rules/homeLocation.js';
import { EMPTY_LOCALITY, normalizeLocality } from '../memberships/rules/locality.js';
import { useResidence } from './hooks/useSettings.js';
import { updateSettings } from './stores/settingsStore.js';

const LOCALITY_KEYS = ['label', 'lat', 'lon'];

export function ResidenceScreen({ navigation }) {
  const storedResidence = useResidence();
  const isOnline = useIsOnline();
  // Until the first edit, the field follows the store, where a pending geocode can complete.
  const [editedLocality, setEditedLocality] = useState();
  const locality = editedLocality ?? storedResidence ?? EMPTY_LOCALITY;
  const residence = normalizeLocality(locality);
  const hasChanges = LOCALITY_KEYS.some((key) => residence?.[key] !== storedResidence?.[key]);
  const disableGuard = useDiscardGuard(hasChanges);
  const needsChoice = isOnline && getUnresolvedResidence(storedResidence) !== undefined;

  function saveResidence(nextResidence) {
    disableGuard();
    updateSettings({ residence: nextResidence });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen>
      {needsChoice && (
        <Banner
          icon="help-circle-outline"
          title="Your home isn't located yet"
          message="Choose it from the suggestions, or try a nearby town."
        />
      )}
      <LocalityField
        label="Home ZIP code or town"
        autoFocus={!storedResidence}
        value={locality}
        onChange={setEditedLocality}
      />
      <Button
        label="Save"
        disabled={!hasChanges || locality.label.trim().length > MAX_PLACE_QUERY_LENGTH}
        onPress={() => saveResidence(residence)}
      />
      {storedResidence && (
        <Button label="Remove" variant="secondary" onPress={() => saveResidence(undefined)} />
      )}
      <Panel>
        <Text variant="rowTitle" role="heading">
          Why Rotunda asks
        </Text>
        <Text variant="secondary">
          ASTC and AHS can exclude places close to where you live. Without this, Rotunda asks you to
          confirm with each one. What you type is looked up online and saved only on this phone.
        </Text>
      </Panel>
    </ScrollScreen>
  );
}
