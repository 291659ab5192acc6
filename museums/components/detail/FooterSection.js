import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../common/components/ListGroup.js';
import { ListRow } from '../../../common/components/ListRow.js';
import { formatDate } from '../../../common/rules/format.js';
import { CONFIRM_NOTICE } from '../../../common/rules/notices.js';
import { openTab } from '../../../common/services/navigation.js';
import { spacing } from '../../../common/theme.js';
import { IconNote } from './IconNote.js';

export function FooterSection({ museum }) {
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="car-outline"
          title="Plan a trip here"
          onPress={() => openTab('Trip', { destinationMuseumId: museum.id })}
        />
        <ListRow
          icon="flag-outline"
          title="Report a problem"
          onPress={() => navigation.navigate('Report', { museumId: museum.id })}
        />
      </ListGroup>
      <View style={styles.notices}>
        <IconNote icon="information-circle-outline" text={CONFIRM_NOTICE} />
        <IconNote
          icon="calendar-clear-outline"
          text={`Museum data as of ${formatDate(museum.updatedAt)}`}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, padding: spacing.xs },
});
