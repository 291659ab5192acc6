import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Text } from '../../common/components/Text.js';
import { OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';
import { colors, sizes, spacing } from '../../common/theme.js';
import { MAX_PLACE_QUERY_LENGTH } from '../rules/placeSchema.js';
import { PlaceList } from './PlaceList.js';

const EMPTY_MESSAGES = {
  pending: 'Looking up places…',
  tooLong: `Use ${MAX_PLACE_QUERY_LENGTH} characters or fewer.`,
  success: 'No place found. Try a town or a ZIP or postal code in the US, Canada or Mexico.',
};

/** Shows a result of `usePlaceSearch` in each of its states. */
export function PlaceSuggestions({
  placeSearch: { status, places, retrySearch },
  offlineMessage = 'Places can be looked up once you are back online.',
  onSelectPlace,
}) {
  if (status === 'idle') return null;
  if (status === 'offline') {
    return <Banner icon="cloud-offline-outline" title={OFFLINE_MESSAGE} message={offlineMessage} />;
  }
  if (places.length > 0) return <PlaceList places={places} onSelectPlace={onSelectPlace} />;
  if (status === 'error') {
    return (
      <Banner
        icon="alert-circle-outline"
        title="Places couldn't be loaded"
        action={{ label: 'Try again', onPress: retrySearch }}
      />
    );
  }
  return (
    <View style={styles.message} aria-live="polite">
      {status === 'pending' && <ActivityIndicator color={colors.secondary} aria-hidden />}
      <Text variant="secondary" style={styles.messageText}>
        {EMPTY_MESSAGES[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  messageText: { flex: 1 },
});
