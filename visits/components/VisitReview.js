import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { colors, spacing } from '../../common/theme.js';
import { RATINGS } from '../rules/visitLog.js';
import { Star } from './Star.js';

const MAX_NOTE_LINE_COUNT = 3;
const UNRATED_LABEL = 'Rate this visit';

/** Returns the text of `VisitReview` for the accessible name of the row that contains it. */
export function describeReview({ rating, note }) {
  const ratingText = rating ? `${rating} of ${RATINGS.length} stars` : UNRATED_LABEL;
  return note ? `${ratingText}, ${note}` : ratingText;
}

export function VisitReview({ visit: { rating, note } }) {
  return (
    <View style={styles.review}>
      {rating ? (
        <View style={styles.stars}>
          {RATINGS.map((value) => (
            <Star key={value} size={17} isFilled={value <= rating} />
          ))}
        </View>
      ) : (
        <Text variant="label" color={colors.link}>
          {UNRATED_LABEL}
        </Text>
      )}
      {note ? <Text numberOfLines={MAX_NOTE_LINE_COUNT}>{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.xs, marginTop: 6 },
  stars: { flexDirection: 'row', gap: 2 },
});
