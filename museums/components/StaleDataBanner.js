import { Banner } from '../../common/components/Banner.js';
import { useToday } from '../../common/hooks/useClock.js';
import { useSettingsStore } from '../../settings/stores/settingsStore.js';
import { openDatasetUpdate } from '../hooks/datasetActions.js';
import { shouldPromptUpdate } from '../rules/datasetAge.js';
import { useDatasetStore } from '../stores/datasetStore.js';

export function StaleDataBanner() {
  const dataVersion = useDatasetStore((state) => state.dataset.dataVersion);
  const lastDataCheck = useSettingsStore((state) => state.lastDataCheck);
  const now = useToday();
  if (!shouldPromptUpdate({ dataVersion, lastDataCheck, now })) return null;

  return (
    <Banner
      icon="time-outline"
      title="Museum data is over six months old"
      message="Hours and programs may have changed."
      action={{ label: 'Update now', onPress: openDatasetUpdate }}
    />
  );
}
