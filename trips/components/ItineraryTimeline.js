import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { useExternalLinks } from '../../common/hooks/useExternalLinks.js';
import { spacing } from '../../common/theme.js';
import { MapPin } from '../../map/components/MapPin.js';
import { RouteEndPin, RouteStartPin } from '../../map/components/ReferencePins.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { formatDestinationTime, formatStartTime } from '../rules/arrivalText.js';
import { getTripEndpoints } from '../rules/endpoints.js';
import { formatDrive } from '../rules/tripText.js';
import { StopCard } from './StopCard.js';
import { TimelineRow } from './TimelineRow.js';

function EndpointRow({ pin, label, timeText, isLast }) {
  return (
    <TimelineRow marker={<View style={styles.endpointPin}>{pin}</View>} isLast={isLast}>
      <View style={styles.endpointText}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="secondary">{timeText}</Text>
      </View>
    </TimelineRow>
  );
}

function LegRow({ leg, from, to }) {
  const { openDirections } = useExternalLinks();
  const units = useUnits();
  return (
    <TimelineRow>
      <View style={styles.leg}>
        <Text variant="secondary">{formatDrive(leg, units)}</Text>
        <TextButton
          label="Directions"
          aria-label={`Directions to ${to.name ?? to.label}`}
          style={styles.legButton}
          onPress={() => openDirections({ from, to })}
        />
      </View>
    </TimelineRow>
  );
}

export function ItineraryTimeline({ trip, plan, stopActions }) {
  const { stops, destination } = plan;
  const { start, end } = getTripEndpoints(trip);
  // Directions to a museum with only its town's coordinates need the museum's record.
  const startMuseum = useMuseum(start.museumId);
  const endMuseum = useMuseum(end.museumId);
  const startsAtStop = stops[0]?.leg.minutes === 0;
  const origins = [startMuseum ?? start, ...stops.map(({ museum }) => museum)];

  return (
    <View>
      {!startsAtStop && (
        <EndpointRow
          pin={<RouteStartPin />}
          label={start.label}
          timeText={`Leave ${formatStartTime(plan)}`}
        />
      )}
      {stops.map((stop, index) => {
        const isFinal = !destination && index === stops.length - 1;
        const pin = <MapPin coverageStatus={stop.coverageStatus} label={String(index + 1)} />;
        return (
          <Fragment key={stop.museum.id}>
            {stop.leg.minutes > 0 && (
              <LegRow leg={stop.leg} from={origins[index]} to={stop.museum} />
            )}
            <TimelineRow marker={pin} isLast={isFinal}>
              <StopCard stop={stop} isFinal={isFinal} stopActions={stopActions} />
            </TimelineRow>
          </Fragment>
        );
      })}
      {destination && (
        <>
          <LegRow leg={destination.leg} from={origins.at(-1)} to={endMuseum ?? end} />
          <EndpointRow
            isLast
            pin={<RouteEndPin />}
            label={end.label}
            timeText={`Arrive ${formatDestinationTime(plan)}`}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  endpointPin: { justifyContent: 'center', height: 28 },
  endpointText: { flex: 1, gap: 1, paddingTop: 3 },
  leg: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 2,
  },
  legButton: { paddingRight: spacing.card },
});
