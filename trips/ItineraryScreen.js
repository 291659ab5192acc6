import { TabScreen } from '../common/components/TabScreen.js';

export function ItineraryScreen() {
  return <TabScreen title="Itinerary" />;
}
