import { TabScreen } from '../common/components/TabScreen.js';

export function NearbyScreen() {
  return <TabScreen title="Nearby" />;
}
