import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../common/components/Badge.js';
import { Chip } from '../../../common/components/Chip.js';
import { Panel } from '../../../common/components/Panel.js';
import { Text } from '../../../common/components/Text.js';
import { PROGRAMS } from '../../../common/rules/programs.js';
import { colors, spacing } from '../../../common/theme.js';
import { useUnits } from '../../../settings/hooks/useSettings.js';
import { describeExclusion } from '../../rules/detailText.js';
import { IconNote } from './IconNote.js';

function ProgramBenefits({ museum, program, hasSeparator }) {
  const units = useUnits();
  const benefits = museum.benefits.filter((benefit) => benefit.program === program);
  const exclusions = museum.exclusions.filter((exclusion) => exclusion.program === program);
  const description = benefits.map(({ text }) => text).join('\n');
  return (
    <View style={[styles.program, hasSeparator && styles.separated]}>
      <View style={styles.row}>
        <Chip label={program} />
        <Text variant="secondary" style={styles.programName}>
          {PROGRAMS[program].name}
        </Text>
      </View>
      {benefits.some(({ isUnconfirmed }) => isUnconfirmed) && (
        <View style={styles.row}>
          <Badge label="Unconfirmed · ask first" icon="alert-circle" tone="warning" />
        </View>
      )}
      <Text>{description || 'Ask the museum what this program includes.'}</Text>
      {exclusions.map((exclusion, index) => (
        <IconNote
          key={index}
          icon="remove-circle-outline"
          text={describeExclusion(exclusion, units)}
        />
      ))}
    </View>
  );
}

export function BenefitsSection({ museum }) {
  return (
    <Panel title="Benefits">
      {museum.programs.map((program, index) => (
        <ProgramBenefits key={program} museum={museum} program={program} hasSeparator={index > 0} />
      ))}
      {museum.requiresProofOfResidence && (
        <IconNote icon="id-card-outline" text="This museum asks for proof of residence." />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  program: { gap: spacing.sm, marginTop: spacing.xs },
  separated: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  programName: { flex: 1 },
});
