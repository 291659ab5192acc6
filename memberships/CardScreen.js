import { TabScreen } from '../common/components/TabScreen.js';

export function CardScreen() {
  return <TabScreen title="Card" />;
}
