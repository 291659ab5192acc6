import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../common/components/ListGroup.js';
import { ListRow } from '../common/components/ListRow.js';
import { Logo } from '../common/components/Logo.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { Text } from '../common/components/Text.js';
import { NO_AFFILIATION_NOTICE } from '../common/rules/notices.js';
import { APP_VERSION } from '../common/services/config.js';
import { colors, spacing } from '../common/theme.js';
import { ActionRow } from './components/ActionRow.js';
import { BackupSection } from './components/BackupSection.js';
import { DatasetSection } from './components/DatasetSection.js';
import { DistanceSection } from './components/DistanceSection.js';
import { SettingsSection } from './components/SettingsSection.js';
import { useDeleteAllData } from './hooks/useDeleteAllData.js';

export function SettingsScreen({ navigation }) {
  const { deleteAllData, isDeleting } = useDeleteAllData();
  return (
    <ScrollScreen>
      <DistanceSection />
      <DatasetSection />
      <BackupSection />
      <SettingsSection title="About">
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            subtitle="What leaves this phone"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="ribbon-outline"
            title="Data credits"
            subtitle="Sources and licences"
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </SettingsSection>
      <ListGroup>
        <ActionRow
          isDestructive
          icon="trash-outline"
          title="Delete all my data"
          isBusy={isDeleting}
          onPress={deleteAllData}
        />
      </ListGroup>
      <View style={styles.footer}>
        <Logo size={32} color={colors.secondary} />
        <Text variant="label">Rotunda {APP_VERSION}</Text>
        <Text variant="secondary" style={styles.notice}>
          {NO_AFFILIATION_NOTICE}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.gutter },
  notice: { maxWidth: 320, textAlign: 'center' },
});
