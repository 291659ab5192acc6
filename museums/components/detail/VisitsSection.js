import { useNavigation } from '@react-navigation/native';
import { Panel } from '../../../common/components/Panel.js';
import { Text } from '../../../common/components/Text.js';
import { useNow } from '../../../common/hooks/useClock.js';
import { formatCount } from '../../../common/rules/format.js';
import { PastVisits } from '../../../visits/components/PastVisits.js';
import { useMuseumVisits, useWantEntry } from '../../../visits/hooks/useVisits.js';
import {
  markVisited,
  openVisitEditor,
  toggleBookmark,
} from '../../../visits/hooks/visitActions.js';
import { findVisitOnDate, getMuseumDate } from '../../../visits/rules/visitQueries.js';
import { ActionTile, ActionTileRow } from './ActionTile.js';

function StatusTile({ icon, isActive, ...tileProps }) {
  return (
    <ActionTile
      icon={isActive ? icon : `${icon}-outline`}
      variant={isActive ? 'selected' : 'inset'}
      {...tileProps}
    />
  );
}

export function VisitsSection({ museum }) {
  const navigation = useNavigation();
  const visits = useMuseumVisits(museum.id);
  const isBookmarked = useWantEntry(museum.id) !== undefined;
  const today = getMuseumDate(museum, useNow());
  const todayVisit = findVisitOnDate({ visits }, museum.id, today);
  const summary = visits.length > 0 ? formatCount(visits.length, 'visit') : 'None yet';

  return (
    <Panel title="Your visits" accessory={<Text variant="secondary">{summary}</Text>}>
      <ActionTileRow>
        <StatusTile
          role="checkbox"
          aria-checked={isBookmarked}
          label="Want to visit"
          icon="bookmark"
          isActive={isBookmarked}
          onPress={() => toggleBookmark(museum)}
        />
        <StatusTile
          label={todayVisit ? 'Visited today' : 'Mark visited'}
          icon="checkmark-circle"
          isActive={todayVisit !== undefined}
          onPress={() => (todayVisit ? openVisitEditor(todayVisit) : markVisited(museum))}
        />
        <StatusTile
          label="Rate"
          icon="star"
          onPress={() => navigation.navigate('VisitEditor', { museumId: museum.id })}
        />
      </ActionTileRow>
      <PastVisits visits={visits} />
    </Panel>
  );
}
