import { TabScreen } from '../common/components/TabScreen.js';

export function SearchScreen() {
  return <TabScreen title="Search" />;
}
