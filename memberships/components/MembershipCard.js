import { StyleSheet, View } from 'react-native';
import { Badge } from '../../common/components/Badge.js';
import { Logo } from '../../common/components/Logo.js';
import { Text } from '../../common/components/Text.js';
import { useToday } from '../../common/hooks/useClock.js';
import { formatDate } from '../../common/rules/format.js';
import { colors, membershipCardColors, radii, spacing } from '../../common/theme.js';
import { isMembershipExpired } from '../rules/coverage.js';
import { COVERAGE_BADGES } from '../rules/coverageBadges.js';
import { CardField, CardFieldRow, MemberNumberField } from './CardField.js';
import { CardSurface } from './CardSurface.js';

const LONG_NAME_LENGTH = 44;

function CardDetails({ membership, isExpired }) {
  return (
    <>
      <View style={styles.programs}>
        {membership.programs.map((program) => (
          <View key={program} style={styles.program}>
            <Text variant="badge" color={colors.text}>
              {program}
            </Text>
          </View>
        ))}
        {isExpired && <Badge {...COVERAGE_BADGES.expired} />}
      </View>
      <MemberNumberField memberNumber={membership.memberNumber} />
      <CardFieldRow>
        <CardField label="Name" value={membership.nameOnCard} />
        <CardField
          isTrailing
          label={isExpired ? 'Expired on' : 'Expires'}
          value={formatDate(membership.expiry)}
        />
      </CardFieldRow>
    </>
  );
}

/** `isCompact` draws only the title, for a card at the back of a stack. */
export function MembershipCard({ membership, gradientIndex, isCompact, style }) {
  const isExpired = isMembershipExpired(membership, useToday());
  const { gradients, expiredGradient } = membershipCardColors;
  const hasLongName = membership.homeMuseumName.length > LONG_NAME_LENGTH;
  return (
    <CardSurface
      gradient={isExpired ? expiredGradient : gradients[gradientIndex]}
      isCompact={isCompact}
      style={style}
    >
      <View style={styles.titleRow}>
        <Text
          variant="section"
          numberOfLines={isCompact ? 1 : undefined}
          style={[styles.title, hasLongName && styles.longTitle]}
        >
          {membership.homeMuseumName}
        </Text>
        {isCompact && isExpired ? <Badge {...COVERAGE_BADGES.expired} /> : <Logo size={26} />}
      </View>
      {!isCompact && <CardDetails membership={membership} isExpired={isExpired} />}
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, alignSelf: 'center' },
  longTitle: { fontSize: 16, lineHeight: 21 },
  programs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 'auto' },
  program: {
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: membershipCardColors.chip,
  },
});
