import { StyleSheet, View } from 'react-native';
import { Badge } from '../../common/components/Badge.js';
import { Chip } from '../../common/components/Chip.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';

/** The coverage badge followed by the museum's program chips. */
export function MuseumBadges({ coverageStatus, programs }) {
  return (
    <View style={styles.badges}>
      <Badge {...COVERAGE_BADGES[coverageStatus]} />
      {programs.map((program) => (
        <Chip key={program} label={program} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
