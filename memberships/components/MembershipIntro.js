import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../common/components/Chip.js';
import { Text } from '../../common/components/Text.js';
import { useToday } from '../../common/hooks/useClock.js';
import { PROGRAM_CODES } from '../../common/rules/programs.js';
import { colors, spacing } from '../../common/theme.js';
import { MembershipCard } from './MembershipCard.js';

// Below this window height the full-size illustration would push the heading out of view.
const SHORT_WINDOW_HEIGHT = 700;

function CardIllustration() {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const artCard = {
    homeMuseumName: 'Your art museum',
    programs: ['NARM', 'ROAM'],
    memberNumber: '•••• ••••',
    nameOnCard: 'Your name',
    expiry: `${useToday().getFullYear()}-12-31`,
  };
  return (
    <View aria-hidden style={[styles.illustration, isShortWindow && styles.smallIllustration]}>
      <MembershipCard
        isCompact
        membership={{ ...artCard, homeMuseumName: 'Your science center' }}
        gradientIndex={1}
        style={styles.backCard}
      />
      <MembershipCard membership={artCard} gradientIndex={0} style={styles.frontCard} />
    </View>
  );
}

/** The invitation to add a first membership, on First run and on the empty Card tab. */
export function MembershipIntro() {
  return (
    <View style={styles.intro}>
      <CardIllustration />
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
        {"Add your membership to see where it's honoured"}
      </Text>
      <Text color={colors.secondary} style={styles.text}>
        One card can open museums, gardens and science centers all over North America.
      </Text>
      <View style={styles.programs}>
        {PROGRAM_CODES.map((program) => (
          <Chip key={program} label={program} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md },
  illustration: { width: 316, maxWidth: '94%', marginVertical: 20 },
  smallIllustration: { maxWidth: 316, marginVertical: -50, transform: [{ scale: 0.58 }] },
  backCard: {
    marginHorizontal: spacing.md,
    marginBottom: -78,
    paddingBottom: 80,
    transform: [{ rotate: '-7deg' }],
  },
  frontCard: { transform: [{ rotate: '3deg' }] },
  text: { maxWidth: 340, textAlign: 'center' },
  programs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
});
