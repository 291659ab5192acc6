import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../common/components/Button.js';
import { Icon } from '../common/components/Icon.js';
import { Text } from '../common/components/Text.js';
import { TextButton } from '../common/components/TextButton.js';
import { colors, spacing } from '../common/theme.js';
import { MembershipIntro } from './components/MembershipIntro.js';
import { useCompleteFirstRun } from './hooks/useCompleteFirstRun.js';

export function FirstRunScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const completeFirstRun = useCompleteFirstRun();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <TextButton label="Skip" variant="rowTitle" style={styles.skip} onPress={completeFirstRun} />
      <ScrollView contentContainerStyle={styles.content}>
        <MembershipIntro />
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Add membership" onPress={() => navigation.navigate('MembershipForm')} />
        <View style={styles.privacyNote}>
          <Icon name="lock-closed" size={13} color={colors.secondary} />
          <Text variant="secondary" style={styles.privacyText}>
            No account. Your records stay on this phone.
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skip: { alignSelf: 'flex-end', paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.md, padding: spacing.gutter },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  privacyText: { flexShrink: 1 },
});
