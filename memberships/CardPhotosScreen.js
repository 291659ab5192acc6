import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { Text } from '../common/components/Text.js';
import { colors } from '../common/theme.js';
import { CardPhotoEditor } from './components/CardPhotoEditor.js';
import { MissingMembership } from './components/MissingMembership.js';
import { useMembership } from './hooks/useMemberships.js';
import { CARD_SIDES } from './rules/cardSides.js';

export function CardPhotosScreen({ route }) {
  const membership = useMembership(route.params.membershipId);
  if (!membership) return <MissingMembership />;
  return (
    <ScrollScreen>
      <Text color={colors.secondary}>
        {`Desks look for the program logo on the card that ${membership.homeMuseumName} gave you. These photos stay in Rotunda, on this phone.`}
      </Text>
      {CARD_SIDES.map((cardSide) => (
        <CardPhotoEditor key={cardSide.side} membership={membership} cardSide={cardSide} />
      ))}
    </ScrollScreen>
  );
}
