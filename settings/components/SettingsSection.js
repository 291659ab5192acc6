import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { Text } from '../../common/components/Text.js';
import { spacing } from '../../common/theme.js';

export function SettingsSection({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
      {footnote ? <Text variant="secondary">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
