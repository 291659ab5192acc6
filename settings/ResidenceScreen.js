import { TabScreen } from '../common/components/TabScreen.js';

export function ResidenceScreen() {
  return <TabScreen title="Residence" />;
}
