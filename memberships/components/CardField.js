import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { colors, membershipCardColors } from '../../common/theme.js';
import { getMemberNumberStyle } from '../rules/cardAppearance.js';

// Twice the body size. A larger number would wrap in the middle of its digits.
const MAX_NUMBER_FONT_SIZE = 32;

/** A captioned value printed on a card. Other props go to the value's `Text`. */
export function CardField({ label, value, isTrailing, valueStyle, ...valueProps }) {
  const alignment = isTrailing && styles.trailingText;
  return (
    <View accessible style={[styles.field, isTrailing && styles.trailingField]}>
      <Text variant="badge" color={membershipCardColors.label} style={[styles.label, alignment]}>
        {label}
      </Text>
      <Text variant="rowTitle" color={colors.text} style={[alignment, valueStyle]} {...valueProps}>
        {value}
      </Text>
    </View>
  );
}

export function MemberNumberField({ memberNumber }) {
  const sizeStyle = getMemberNumberStyle(memberNumber);
  return (
    <CardField
      label="Member number"
      value={memberNumber}
      valueStyle={[styles.memberNumber, sizeStyle]}
      maxFontSizeMultiplier={MAX_NUMBER_FONT_SIZE / sizeStyle.fontSize}
    />
  );
}

/** Lays out `CardField`s side by side, wrapping when they do not fit. */
export function CardFieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { maxWidth: '100%' },
  trailingField: { marginLeft: 'auto' },
  trailingText: { textAlign: 'right' },
  label: { fontSize: 11, fontWeight: '500', letterSpacing: 1, textTransform: 'uppercase' },
  memberNumber: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
});
