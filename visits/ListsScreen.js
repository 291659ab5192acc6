import { TabScreen } from '../common/components/TabScreen.js';

export function ListsScreen() {
  return <TabScreen title="Lists" />;
}
