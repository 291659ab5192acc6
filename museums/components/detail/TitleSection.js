import { StyleSheet, View } from 'react-native';
import { Text } from '../../../common/components/Text.js';
import { hasCityPrecision } from '../../../common/rules/geometry.js';
import { spacing, typography } from '../../../common/theme.js';
import { useOrigin } from '../../../map/hooks/useLocation.js';
import { useUnits } from '../../../settings/hooks/useSettings.js';
import { describeLocation } from '../../rules/detailText.js';

export function TitleSection({ museum }) {
  const origin = useOrigin();
  const units = useUnits();
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {museum.name}
      </Text>
      <Text variant="secondary" selectable style={styles.address}>
        {describeLocation(museum, origin, units)}
      </Text>
      {hasCityPrecision(museum) && <Text variant="secondary">The map pin is approximate.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: 2 },
  address: { fontSize: typography.label.fontSize, lineHeight: typography.label.lineHeight },
});
