import { TabScreen } from '../common/components/TabScreen.js';

export function TripEndpointScreen() {
  return <TabScreen title="TripEndpoint" />;
}
