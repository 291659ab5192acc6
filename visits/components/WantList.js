import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { getDistanceKm } from '../../common/rules/geometry.js';
import { spacing } from '../../common/theme.js';
import { useChosenPlace, useOrigin } from '../../map/hooks/useLocation.js';
import { useCoverage } from '../../memberships/hooks/useCoverage.js';
import { MuseumSummary } from '../../museums/components/detail/MuseumSummary.js';
import { MuseumRow } from '../../museums/components/MuseumRow.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { useWantEntries } from '../hooks/useVisits.js';
import { removeBookmark } from '../hooks/visitActions.js';
import { RecordList } from './RecordList.js';
import { SwipeToDelete } from './SwipeToDelete.js';

const EMPTY_STATE = {
  icon: 'bookmark-outline',
  title: 'Nothing saved yet',
  message: 'Tap the bookmark on any museum to keep it here for later.',
};

function ListedMuseumRow({ museum, ...rowProps }) {
  const origin = useOrigin();
  const coverage = useCoverage(museum);
  return (
    <MuseumRow
      museum={museum}
      coverageStatus={coverage.status}
      distanceKm={origin ? getDistanceKm(origin, museum) : undefined}
      {...rowProps}
    />
  );
}

const WantRow = memo(function WantRow({ entry: { museumId, museumName } }) {
  const navigation = useNavigation();
  const museum = useMuseum(museumId);
  const openMuseum = () => navigation.navigate('MuseumDetail', { museumId });
  return (
    <SwipeToDelete onPress={openMuseum} onDelete={() => removeBookmark(museumId)}>
      {(rowProps) =>
        museum ? (
          <ListedMuseumRow museum={museum} {...rowProps} />
        ) : (
          <MuseumSummary storedName={museumName} {...rowProps} />
        )
      }
    </SwipeToDelete>
  );
});

function renderItem({ item }) {
  return <WantRow entry={item} />;
}

function OriginCaption() {
  const chosenPlace = useChosenPlace();
  if (!chosenPlace) return null;
  return (
    <Text variant="secondary" style={styles.caption}>
      {`Distances from ${chosenPlace.label}`}
    </Text>
  );
}

export function WantList() {
  const entries = useWantEntries();
  return (
    <RecordList
      data={entries}
      renderItem={renderItem}
      emptyState={EMPTY_STATE}
      ListHeaderComponent={entries.length > 0 ? OriginCaption : null}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: spacing.sm },
});
