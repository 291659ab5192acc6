import { StyleSheet, View } from 'react-native';
import { Badge } from '../../common/components/Badge.js';
import { Banner } from '../../common/components/Banner.js';
import { ListGroup } from '../../common/components/ListGroup.js';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { Skeleton } from '../../common/components/Skeleton.js';
import { Text } from '../../common/components/Text.js';
import { useServices } from '../../common/hooks/useServices.js';
import { spacing } from '../../common/theme.js';
import { useDevicePosition, useLocationStatus } from '../../map/hooks/useLocation.js';
import { refreshLocation } from '../../map/stores/locationStore.js';
import { CategoryTile } from '../../museums/components/CategoryTile.js';
import { formatLocality, formatMuseumDistance } from '../../museums/rules/museumText.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { COVERAGE_BADGES } from '../rules/coverageBadges.js';

function PassMuseumRow({ museum, distanceKm, status }) {
  const distance = formatMuseumDistance(museum, distanceKm, useUnits());
  return (
    <View accessible testID="pass-museum" style={styles.row}>
      <CategoryTile category={museum.category} />
      <View style={styles.rowText}>
        <Text variant="rowTitle">{museum.name}</Text>
        <Text variant="secondary">{`${formatLocality(museum)} · ${distance}`}</Text>
        {status === 'conditional' && <Badge {...COVERAGE_BADGES.conditional} />}
      </View>
    </View>
  );
}

function EmptyPassNotice() {
  const { openSystemSettings } = useServices();
  const position = useDevicePosition();
  const locationStatus = useLocationStatus();
  const bannerProps = { tone: 'info', icon: 'navigate-outline', title: 'No museums on this pass' };

  if (position) {
    return (
      <Banner {...bannerProps} message="This card covers none of the museums Rotunda lists." />
    );
  }

  const isBlocked = locationStatus === 'denied' || locationStatus === 'servicesOff';
  return (
    <Banner
      {...bannerProps}
      message="Your location isn't known, so the pass will carry your card only."
      action={
        isBlocked
          ? { label: 'Open settings', onPress: openSystemSettings }
          : { label: 'Use my location', onPress: () => refreshLocation({ shouldAsk: true }) }
      }
    />
  );
}

/** Lists a result of `findPassMuseums`, or says why it is empty. */
export function PassMuseumList({ passMuseums, isLocating }) {
  if (isLocating) return <Skeleton label="Finding your location" rowCount={2} />;
  if (passMuseums.length === 0) return <EmptyPassNotice />;
  return (
    <>
      <View>
        <SectionHeader title="Museums on this pass" />
        <Text variant="secondary">The nearest that this card covers, from where you are now.</Text>
      </View>
      <ListGroup>
        {passMuseums.map((passMuseum) => (
          <PassMuseumRow key={passMuseum.museum.id} {...passMuseum} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  rowText: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
