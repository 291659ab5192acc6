import { TabScreen } from '../common/components/TabScreen.js';

export function CreditsScreen() {
  return <TabScreen title="Credits" />;
}
