import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../common/components/Button.js';
import { Icon } from '../../../common/components/Icon.js';
import { Panel } from '../../../common/components/Panel.js';
import { Text } from '../../../common/components/Text.js';
import { TextButton } from '../../../common/components/TextButton.js';
import { colors, spacing, tones } from '../../../common/theme.js';
import { useMemberships } from '../../../memberships/hooks/useMemberships.js';
import { COVERAGE_BADGES } from '../../../memberships/rules/coverageBadges.js';
import { describeCoverage } from '../../../memberships/rules/coverageText.js';
import { useUnits } from '../../../settings/hooks/useSettings.js';
import {
  getAdmissionNote,
  getCoverageAction,
  getMissingFieldLinks,
} from '../../rules/coveragePanel.js';
import { IconNote } from './IconNote.js';

export function CoverageSection({ museum, coverage }) {
  const navigation = useNavigation();
  const memberships = useMemberships();
  const units = useUnits();
  const { label, icon, tone } = COVERAGE_BADGES[coverage.status];
  const { foreground, background, border } = tones[tone];
  const isTinted = tone !== 'neutral';
  const admissionNote = getAdmissionNote(coverage, museum);
  const action = getCoverageAction(coverage, museum);

  return (
    <Panel
      testID="coverage-panel"
      style={isTinted && { backgroundColor: background, borderColor: border }}
    >
      <View style={styles.header}>
        <Icon name={icon} size={22} color={foreground} />
        <Text
          variant="section"
          role="heading"
          color={isTinted ? foreground : colors.text}
          style={styles.title}
        >
          {label}
        </Text>
      </View>
      <Text>{describeCoverage({ coverage, museum, memberships, units })}</Text>
      {admissionNote ? (
        <IconNote icon="information-circle-outline" text={admissionNote} color={colors.body} />
      ) : null}
      {getMissingFieldLinks(coverage).map((link) => (
        <TextButton
          key={link.label}
          label={link.label}
          style={styles.link}
          onPress={() => navigation.navigate(...link.route)}
        />
      ))}
      {action && (
        <Button
          label={action.label}
          icon={action.icon}
          variant={action.variant}
          style={styles.action}
          onPress={() => navigation.navigate(...action.route)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  link: { marginVertical: -spacing.xs },
  action: { marginTop: spacing.xs },
});
