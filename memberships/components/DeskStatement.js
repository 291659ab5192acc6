import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { Icon } from '../../common/components/Icon.js';
import { Panel } from '../../common/components/Panel.js';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { PROGRAMS } from '../../common/rules/programs.js';
import { colors, spacing, tones } from '../../common/theme.js';
import { getMissingFieldLinks } from '../../museums/rules/coveragePanel.js';
import { COVERAGE_BADGES } from '../rules/coverageBadges.js';

const NO_MUSEUM_HEADING = { label: 'Ask at the desk', icon: 'chatbubble-ellipses', tone: 'info' };

/** Shows a result of `createDeskStatement` in type that staff can read across a desk. */
export function DeskStatement({ statement, museum, membershipId }) {
  const navigation = useNavigation();
  const { status, program, restrictions, staffSentence, reason } = statement;
  const { label, icon, tone } = COVERAGE_BADGES[status] ?? NO_MUSEUM_HEADING;
  const { foreground, background, border } = tones[tone];
  return (
    <Panel aria-live="polite" style={{ backgroundColor: background, borderColor: border }}>
      <View style={styles.heading}>
        <Icon name={icon} size={museum ? 32 : 20} color={foreground} />
        <View style={styles.headingText}>
          <Text variant="rowTitle" role="heading" color={foreground}>
            {label}
          </Text>
          {museum && (
            <Text variant="secondary" color={colors.body}>
              {`at ${museum.name}`}
            </Text>
          )}
        </View>
      </View>
      {staffSentence ? (
        <Text variant="section" style={styles.sentence}>
          {staffSentence}
        </Text>
      ) : null}
      {program ? <Text variant="secondary">{PROGRAMS[program].name}</Text> : null}
      {reason ? <Text>{reason}</Text> : null}
      {getMissingFieldLinks({ membershipId, restrictions }).map((link) => (
        <TextButton
          key={link.label}
          label={link.label}
          onPress={() => navigation.navigate(...link.route)}
        />
      ))}
      {status === 'expired' && (
        <Button
          label="Renew"
          onPress={() => navigation.navigate('MembershipForm', { membershipId, isRenewal: true })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
  sentence: { fontSize: 20, lineHeight: 26 },
});
