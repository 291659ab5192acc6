import { TabScreen } from '../common/components/TabScreen.js';

export function WalletPassScreen() {
  return <TabScreen title="WalletPass" />;
}
