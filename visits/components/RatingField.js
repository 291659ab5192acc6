import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../common/components/Field.js';
import { TextButton } from '../../common/components/TextButton.js';
import { Touchable } from '../../common/components/Touchable.js';
import { formatCount } from '../../common/rules/format.js';
import { sizes } from '../../common/theme.js';
import { RATINGS } from '../rules/visitLog.js';
import { Star } from './Star.js';

/** `value` is one of `RATINGS`, or null for no rating. */
export function RatingField({ value, onChange }) {
  function selectRating(rating) {
    Haptics.selectionAsync();
    onChange(rating);
  }

  return (
    <Field label="Rating">
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Rating" style={styles.stars}>
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={formatCount(rating, 'star')}
              aria-checked={rating === value}
              style={styles.star}
              onPress={() => selectRating(rating)}
            >
              <Star size={38} isFilled={value !== null && rating <= value} />
            </Touchable>
          ))}
        </View>
        {value !== null && (
          <TextButton
            label="Clear"
            aria-label="Clear rating"
            style={styles.clearButton}
            onPress={() => selectRating(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stars: { flexDirection: 'row' },
  star: { justifyContent: 'center', width: 46, height: sizes.touchTarget },
  clearButton: { alignItems: 'flex-end' },
});
