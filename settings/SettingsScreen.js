import { TabScreen } from '../common/components/TabScreen.js';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
