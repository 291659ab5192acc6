import { TabScreen } from '../common/components/TabScreen.js';

export function DeskScreen() {
  return <TabScreen title="Desk" />;
}
