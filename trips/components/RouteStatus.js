import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { colors, spacing, tones } from '../../common/theme.js';

const TEXT_PROPS = { variant: 'secondary', color: colors.body, maxFontSizeMultiplier: 1.3 };

function RouteFailure({ failure: { title, message, canRetry }, hasTrip, onRetry, onDiscard }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View style={[styles.failure, (canRetry || hasTrip) && styles.failureWithActions]}>
      <Text {...TEXT_PROPS} variant="label" color={tones.warning.foreground}>
        {title}
      </Text>
      <Text {...TEXT_PROPS}>
        {hasTrip ? `${message} Your previous route is still shown.` : message}
      </Text>
      <View style={styles.actions}>
        {canRetry && <TextButton label="Try again" onPress={onRetry} />}
        {hasTrip && <TextButton label="Keep previous route" onPress={onDiscard} />}
      </View>
    </View>
  );
}

/** Explains why the card's endpoints have no route yet. */
export function RouteStatus({ planner: { trip, isPending, failure, retryRoute, discardDraft } }) {
  if (failure) {
    return (
      <RouteFailure
        failure={failure}
        hasTrip={Boolean(trip)}
        onRetry={retryRoute}
        onDiscard={discardDraft}
      />
    );
  }
  if (!isPending) return null;
  return (
    <View aria-live="polite" style={styles.pending}>
      <ActivityIndicator color={tones.info.foreground} aria-hidden />
      <Text {...TEXT_PROPS} style={styles.pendingText}>
        {trip ? 'Finding the new route…' : 'Finding your route…'}
      </Text>
      <TextButton label="Cancel" onPress={discardDraft} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: tones.warning.background,
  },
  failureWithActions: { paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  pending: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    backgroundColor: tones.info.background,
  },
  pendingText: { flex: 1 },
});
