import { TabScreen } from '../common/components/TabScreen.js';

export function FirstRunScreen() {
  return <TabScreen title="FirstRun" />;
}
