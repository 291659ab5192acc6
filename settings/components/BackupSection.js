import { ListGroup } from '../../common/components/ListGroup.js';
import { useBackupExport } from '../hooks/useBackupExport.js';
import { useBackupImport } from '../hooks/useBackupImport.js';
import { ActionRow } from './ActionRow.js';
import { ImportSheet } from './ImportSheet.js';
import { SettingsSection } from './SettingsSection.js';

export function BackupSection() {
  const { exportBackup, isExporting } = useBackupExport();
  const backupImport = useBackupImport();
  return (
    <SettingsSection
      title="Backup"
      footnote="Your records aren't in this phone's cloud backup, so export them before you change phones. The file has no password: keep it somewhere private."
    >
      <ListGroup>
        <ActionRow
          icon="share-outline"
          title="Export a backup"
          subtitle="Cards, photos, lists, visits and trips"
          isBusy={isExporting}
          onPress={exportBackup}
        />
        <ActionRow
          icon="download-outline"
          title="Import a backup"
          subtitle="Adds to what's on this phone"
          isBusy={backupImport.isReading}
          onPress={backupImport.pickBackup}
        />
      </ListGroup>
      {backupImport.preview && <ImportSheet {...backupImport} />}
    </SettingsSection>
  );
}
