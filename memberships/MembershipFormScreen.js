import { TabScreen } from '../common/components/TabScreen.js';

export function MembershipFormScreen() {
  return <TabScreen title="MembershipForm" />;
}
