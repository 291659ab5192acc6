import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { IconButton } from '../../common/components/IconButton.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { colors, sizes, spacing, surfaces } from '../../common/theme.js';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { ENDPOINT_FIELDS, isCurrentLocation } from '../rules/endpoints.js';
import { RouteStatus } from './RouteStatus.js';

// The card floats over the map and cannot scroll.
const MAX_CARD_FONT_SCALE = 1.5;

function EndpointButton({ field, endpoint }) {
  const navigation = useNavigation();
  const position = useDevicePosition();
  const { name, prompt, icon } = ENDPOINT_FIELDS[field];
  const isCurrent = endpoint && isCurrentLocation(endpoint, position);
  const label = isCurrent ? 'Current location' : endpoint?.label;

  return (
    <Touchable
      aria-label={label ? `${name}: ${label}` : prompt}
      style={styles.endpoint}
      onPress={() => navigation.navigate('TripEndpoint', { field })}
    >
      <Icon
        name={isCurrent ? 'navigate' : icon}
        size={16}
        color={isCurrent ? colors.link : colors.body}
      />
      <Text
        variant="rowTitle"
        color={label ? colors.text : colors.link}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        style={styles.fill}
      >
        {label ?? prompt}
      </Text>
    </Touchable>
  );
}

/** The start and destination of `planner`, a result of `useTripPlanner`, and its request status. */
export function EndpointCard({ planner, style }) {
  const { trip, endpoints } = planner;
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.row, !trip && styles.rowWithoutBackButton]}>
        {trip && (
          <IconButton
            icon="chevron-back"
            label="Back to saved trips"
            variant="plain"
            onPress={planner.closeTrip}
          />
        )}
        <View style={styles.fill}>
          <EndpointButton field="start" endpoint={endpoints.start} />
          <View style={styles.separator} />
          <EndpointButton field="end" endpoint={endpoints.end} />
        </View>
        <IconButton
          icon="swap-vertical"
          label="Swap start and destination"
          variant="plain"
          color={colors.secondary}
          onPress={planner.swapEndpoints}
        />
      </View>
      <RouteStatus planner={planner} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, borderColor: colors.controlSelected, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  rowWithoutBackButton: { paddingLeft: spacing.card },
  fill: { flex: 1 },
  endpoint: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
  separator: { height: 1, backgroundColor: colors.controlSelected },
});
