import { Text } from '../../common/components/Text.js';
import { tones } from '../../common/theme.js';
import { MuseumBadges } from '../../museums/components/MuseumBadges.js';
import { OpenStatusLine } from '../../museums/components/OpenStatusLine.js';
import { getArrivalNotes } from '../rules/arrivalText.js';

/** The open status, notes and coverage of a trip plan's `entry` at its arrival time. */
export function ArrivalSummary({ entry, statusText }) {
  return (
    <>
      <OpenStatusLine statusText={statusText} />
      {getArrivalNotes(entry).map((note) => (
        <Text key={note} variant="secondary" color={tones.warning.foreground}>
          {note}
        </Text>
      ))}
      <MuseumBadges coverageStatus={entry.coverageStatus} programs={entry.museum.programs} />
    </>
  );
}
