import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../common/components/Button.js';
import { IconButton } from '../common/components/IconButton.js';
import { TabScreen } from '../common/components/TabScreen.js';
import { useToday } from '../common/hooks/useClock.js';
import { spacing } from '../common/theme.js';
import { CardActions } from './components/CardActions.js';
import { ExpiryNotice, UnresolvedPlaceNotices } from './components/CardNotices.js';
import { CardStack } from './components/CardStack.js';
import { MembershipIntro } from './components/MembershipIntro.js';
import { useMemberships } from './hooks/useMemberships.js';
import { selectMembership } from './rules/expiry.js';

/** Returns the front membership and a setter of its id. An added membership comes to the front. */
function useFrontMembership(memberships) {
  const [frontId, setFrontId] = useState(undefined);
  const [previousCount, setPreviousCount] = useState(memberships.length);
  if (memberships.length !== previousCount) {
    setPreviousCount(memberships.length);
    if (memberships.length > previousCount) setFrontId(memberships.at(-1).id);
  }
  return [selectMembership(memberships, frontId, useToday()), setFrontId];
}

export function CardScreen({ navigation }) {
  const memberships = useMemberships();
  const [membership, setFrontId] = useFrontMembership(memberships);
  const openForm = () => navigation.navigate('MembershipForm');

  if (!membership) {
    return (
      <TabScreen title="Card">
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <MembershipIntro />
        </ScrollView>
        <Button label="Add membership" style={styles.addButton} onPress={openForm} />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Card"
      actions={<IconButton icon="add" label="Add membership" onPress={openForm} />}
    >
      <ScrollView key={memberships.length} contentContainerStyle={styles.content}>
        <CardStack memberships={memberships} frontMembership={membership} onSelect={setFrontId} />
        <ExpiryNotice membership={membership} />
        <UnresolvedPlaceNotices membership={membership} />
        <CardActions membership={membership} />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.card, padding: spacing.gutter, paddingTop: spacing.xs },
  emptyContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  addButton: { margin: spacing.gutter },
});
