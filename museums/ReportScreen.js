import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { ReportForm } from './components/detail/ReportForm.js';
import { UnlistedMuseumNotice } from './components/detail/UnlistedMuseumNotice.js';
import { useMuseum } from './hooks/useMuseums.js';

export function ReportScreen({ route }) {
  const museum = useMuseum(route.params.museumId);
  return (
    <ScrollScreen>
      {museum ? <ReportForm museum={museum} /> : <UnlistedMuseumNotice />}
    </ScrollScreen>
  );
}
