import { useState } from 'react';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { UnlistedMuseumNotice } from '../museums/components/detail/UnlistedMuseumNotice.js';
import { useMuseum } from '../museums/hooks/useMuseums.js';
import { VisitForm } from './components/VisitForm.js';
import { useMuseumVisits } from './hooks/useVisits.js';
import { findVisitById } from './rules/visitQueries.js';

/** Without `visitId`, edits the museum's latest visit, or a new one if it has none. */
export function VisitEditorScreen({ route }) {
  // The parameters and visits are read once, so that the form never switches to another visit.
  const [{ museumId, visitId, hasMuseumLink }] = useState(route.params);
  const [visits] = useState(useMuseumVisits(museumId));
  const museum = useMuseum(museumId);
  const visit = visitId ? findVisitById({ visits }, visitId) : visits[0];

  return (
    <ScrollScreen>
      {museum || visit ? (
        <VisitForm
          museum={museum}
          visit={visit}
          otherVisits={visits.filter((otherVisit) => otherVisit !== visit)}
          hasMuseumLink={hasMuseumLink}
        />
      ) : (
        <UnlistedMuseumNotice />
      )}
    </ScrollScreen>
  );
}
