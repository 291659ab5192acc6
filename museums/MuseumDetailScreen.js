import { TabScreen } from '../common/components/TabScreen.js';

export function MuseumDetailScreen() {
  return <TabScreen title="MuseumDetail" />;
}
