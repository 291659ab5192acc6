import { TabScreen } from '../common/components/TabScreen.js';

export function PrivacyScreen() {
  return <TabScreen title="Privacy" />;
}
