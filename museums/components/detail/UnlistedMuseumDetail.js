import { Panel } from '../../../common/components/Panel.js';
import { PastVisits } from '../../../visits/components/PastVisits.js';
import { useMuseumVisits, useWantEntry } from '../../../visits/hooks/useVisits.js';
import { DirectoryNotice } from '../DirectoryNotice.js';
import { BookmarkButton } from './BookmarkButton.js';
import { DetailLayout } from './DetailLayout.js';
import { UnlistedMuseumNotice } from './UnlistedMuseumNotice.js';

/** Museum detail for a `museumId` that the dataset lacks. The user's records stay editable. */
export function UnlistedMuseumDetail({ museumId }) {
  const visits = useMuseumVisits(museumId);
  const wantEntry = useWantEntry(museumId);
  const storedName = (wantEntry ?? visits[0])?.museumName;
  return (
    <DetailLayout
      accessory={wantEntry && <BookmarkButton museum={{ id: museumId, name: storedName }} />}
    >
      <UnlistedMuseumNotice storedName={storedName} />
      {visits.length > 0 && (
        <Panel title="Your visits">
          <PastVisits visits={visits} />
        </Panel>
      )}
      <DirectoryNotice />
    </DetailLayout>
  );
}
