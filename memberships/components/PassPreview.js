import { StyleSheet, View } from 'react-native';
import { Logo } from '../../common/components/Logo.js';
import { Text } from '../../common/components/Text.js';
import { formatDate } from '../../common/rules/format.js';
import { membershipCardColors, radii, spacing } from '../../common/theme.js';
import { CardField, CardFieldRow } from './CardField.js';

/** Mirrors the front of the pass that server/pass/passContent.js lays out. */
export function PassPreview({ membership }) {
  return (
    <View testID="pass-preview" style={styles.pass}>
      <CardFieldRow>
        <Logo size={26} />
        <Text variant="section">Rotunda</Text>
        <CardField isTrailing label="Valid through" value={formatDate(membership.expiry)} />
      </CardFieldRow>
      <CardField label="Home museum" value={membership.homeMuseumName} valueStyle={styles.museum} />
      <CardFieldRow>
        <CardField label="Member" value={membership.nameOnCard} />
        <CardField isTrailing label="Member number" value={membership.memberNumber} />
      </CardFieldRow>
      <CardField label="Reciprocal programs" value={membership.programs.join(' · ')} />
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: membershipCardColors.gradients[0][0],
  },
  museum: { fontSize: 22, lineHeight: 28 },
});
