import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { ListGroup } from '../../common/components/ListGroup.js';
import { ListRow } from '../../common/components/ListRow.js';
import { formatCount } from '../../common/rules/format.js';
import { openTab } from '../../common/services/navigation.js';
import { spacing } from '../../common/theme.js';
import { useDeleteMembership } from '../hooks/useDeleteMembership.js';
import { listCardPhotos } from '../services/cardPhotos.js';

export function CardActions({ membership }) {
  const navigation = useNavigation();
  const deleteMembership = useDeleteMembership();
  const params = { membershipId: membership.id };
  const photoCount = listCardPhotos(membership).length;
  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="Show at desk"
          icon="expand"
          style={styles.button}
          onPress={() => navigation.navigate('Desk', params)}
        />
        <Button
          label="Add to Wallet"
          icon="wallet"
          variant="black"
          style={styles.button}
          onPress={() => navigation.navigate('WalletPass', params)}
        />
      </View>
      <ListGroup>
        <ListRow
          icon="compass-outline"
          title="Where this card works"
          subtitle="See covered museums near you"
          onPress={() => openTab('Nearby', params)}
        />
        <ListRow
          icon="camera-outline"
          title="Photos of your card"
          subtitle={
            photoCount > 0
              ? `${formatCount(photoCount, 'photo')} ready for the desk`
              : 'Desks look for the program logo'
          }
          onPress={() => navigation.navigate('CardPhotos', params)}
        />
        <ListRow
          icon="create-outline"
          title="Edit membership"
          subtitle="Programs, number and expiry"
          onPress={() => navigation.navigate('MembershipForm', params)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete membership"
          accessory={null}
          onPress={() => deleteMembership(membership)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
