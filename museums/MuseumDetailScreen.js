import { MuseumDetail } from './components/detail/MuseumDetail.js';
import { UnlistedMuseumDetail } from './components/detail/UnlistedMuseumDetail.js';
import { useMuseum } from './hooks/useMuseums.js';

export function MuseumDetailScreen({ route }) {
  const { museumId } = route.params;
  const museum = useMuseum(museumId);
  if (!museum) return <UnlistedMuseumDetail museumId={museumId} />;
  // A link can change `museumId` on the mounted screen; the key resets the scroll position.
  return <MuseumDetail key={museumId} museum={museum} />;
}
