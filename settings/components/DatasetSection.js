import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Icon } from '../../common/components/Icon.js';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { useToday } from '../../common/hooks/useClock.js';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { formatCount, formatDate } from '../../common/rules/format.js';
import { CONFIRM_NOTICE } from '../../common/rules/notices.js';
import { OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';
import { tones } from '../../common/theme.js';
import { useDatasetUpdate } from '../../museums/hooks/useDatasetUpdate.js';
import { isDatasetStale } from '../../museums/rules/datasetAge.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { useSettingsStore } from '../stores/settingsStore.js';
import { ActionRow } from './ActionRow.js';
import { SettingsSection } from './SettingsSection.js';

const SUCCESS_ICON = <Icon name="checkmark-circle" size={22} color={tones.positive.foreground} />;
const WARNING_ICON = <Icon name="alert-circle" size={22} color={tones.warning.foreground} />;

function VersionRow() {
  const { dataVersion, museums } = useDatasetStore((state) => state.dataset);
  const isStale = isDatasetStale(dataVersion, useToday());
  const versionText = `Data version ${formatDate(dataVersion)}`;
  return (
    <ListRow
      icon="library-outline"
      title={formatCount(museums.length, 'museum')}
      subtitle={isStale ? `${versionText}\nOver six months old` : versionText}
      accessory={isStale && WARNING_ICON}
    />
  );
}

function describeUpdateState({ isUpdating, isOnline, outcome, lastDataCheck }) {
  if (isUpdating) return 'Checking for newer data…';
  if (outcome) return outcome.message;
  if (!isOnline) return OFFLINE_MESSAGE;
  return lastDataCheck ? `Last checked ${formatDate(lastDataCheck)}` : 'Not checked yet';
}

function UpdateRow() {
  const navigation = useNavigation();
  const shouldUpdateDataset = useRoute().params?.shouldUpdateDataset;
  const { startUpdate, isUpdating, outcome } = useDatasetUpdate();
  const isOnline = useIsOnline();
  const lastDataCheck = useSettingsStore((state) => state.lastDataCheck);

  const handleUpdateRequest = useEffectEvent(() => {
    navigation.setParams({ shouldUpdateDataset: undefined });
    startUpdate();
  });
  useEffect(() => {
    if (shouldUpdateDataset) handleUpdateRequest();
  }, [shouldUpdateDataset]);

  return (
    <ActionRow
      icon="refresh-outline"
      title="Update museum data"
      subtitle={describeUpdateState({ isUpdating, isOnline, outcome, lastDataCheck })}
      accessory={outcome && (outcome.isUpToDate ? SUCCESS_ICON : WARNING_ICON)}
      isBusy={isUpdating}
      onPress={startUpdate}
    />
  );
}

export function DatasetSection() {
  return (
    <SettingsSection title="Museum data" footnote={CONFIRM_NOTICE}>
      <ListGroup>
        <VersionRow />
        <UpdateRow />
      </ListGroup>
    </SettingsSection>
  );
}
