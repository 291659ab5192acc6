import { TabScreen } from '../common/components/TabScreen.js';

export function TripScreen() {
  return <TabScreen title="Trip" />;
}
