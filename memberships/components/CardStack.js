import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Touchable } from '../../common/components/Touchable.js';
import { radii } from '../../common/theme.js';
import { getGradientIndex } from '../rules/cardAppearance.js';
import { MembershipCard } from './MembershipCard.js';

/** Shows `frontMembership` in full, below the titles of the other `memberships`. */
export function CardStack({ memberships, frontMembership, onSelect }) {
  const backMemberships = memberships.filter((membership) => membership !== frontMembership);

  function selectCard(membershipId) {
    Haptics.selectionAsync();
    onSelect(membershipId);
  }

  return (
    <View>
      {[...backMemberships, frontMembership].map((membership) => {
        const cardProps = { membership, gradientIndex: getGradientIndex(membership, memberships) };
        return (
          <Animated.View key={membership.id} layout={LinearTransition}>
            {membership === frontMembership ? (
              <MembershipCard {...cardProps} />
            ) : (
              <Touchable
                aria-label={`Show ${membership.homeMuseumName} card`}
                style={styles.backCardButton}
                onPress={() => selectCard(membership.id)}
              >
                <MembershipCard {...cardProps} isCompact style={styles.backCard} />
              </Touchable>
            )}
          </Animated.View>
        );
      })}
    </View>
  );
}

// The overlap hides a back card's lower corners behind the upper corners of the next card.
const CARD_OVERLAP = 2 * radii.sheet;

const styles = StyleSheet.create({
  backCardButton: { marginBottom: -CARD_OVERLAP },
  backCard: { paddingBottom: CARD_OVERLAP - 4 },
});
