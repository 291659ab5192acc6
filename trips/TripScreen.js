import { TripHome } from './components/TripHome.js';
import { TripRoute } from './components/TripRoute.js';
import { useTripParams } from './hooks/useTripParams.js';
import { useTripPlanner } from './hooks/useTripPlanner.js';

export function TripScreen() {
  const planner = useTripPlanner();
  useTripParams(planner);
  return planner.trip ? <TripRoute planner={planner} /> : <TripHome planner={planner} />;
}
