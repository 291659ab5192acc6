import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { useExternalLinks } from '../../common/hooks/useExternalLinks.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';

/** Answers the desk's usual questions: what is included, and who can verify the card. */
export function DeskDetails({ membership, benefitText, hasPhotos }) {
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();
  const phone = useMuseum(membership.homeMuseumId)?.phone;
  if (!benefitText && !phone && hasPhotos) return null;
  return (
    <ListGroup>
      {benefitText ? (
        <ListRow icon="ticket-outline" title="What's included" subtitle={benefitText} />
      ) : null}
      {phone ? (
        <ListRow
          icon="call-outline"
          title={phone}
          subtitle="Call your museum to verify this card"
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {!hasPhotos && (
        <ListRow
          icon="camera-outline"
          title="Add photos of your card"
          subtitle="The desk may ask to see the original"
          onPress={() => navigation.navigate('CardPhotos', { membershipId: membership.id })}
        />
      )}
    </ListGroup>
  );
}
