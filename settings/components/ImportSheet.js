import { Button } from '../../common/components/Button.js';
import { EmptyState } from '../../common/components/EmptyState.js';
import { Sheet } from '../../common/components/Sheet.js';
import { Text } from '../../common/components/Text.js';
import { formatDate } from '../../common/rules/format.js';
import { colors } from '../../common/theme.js';
import { describeImportFailure } from '../rules/backupText.js';
import { ImportSummary } from './ImportSummary.js';

function ImportFailure({ preview, pickBackup, isReading }) {
  return (
    <EmptyState
      icon="document-outline"
      tone="warning"
      title="This file can't be imported"
      message={describeImportFailure(preview)}
      action={{ label: 'Choose another file', isBusy: isReading, onPress: pickBackup }}
    />
  );
}

function ImportConfirmation({ preview, importBackup, isImporting, closePreview }) {
  const { backup, summary } = preview;
  const outcomeText = summary.hasChanges
    ? 'Everything already on this phone is kept.'
    : 'There is nothing to add to this phone.';
  return (
    <>
      <Text color={colors.secondary}>
        {`Made on ${formatDate(backup.exportedAt)}. ${outcomeText}`}
      </Text>
      <ImportSummary summary={summary} />
      {summary.hasChanges ? (
        <Button label="Import" isBusy={isImporting} onPress={importBackup} />
      ) : (
        <Button label="Done" variant="secondary" onPress={closePreview} />
      )}
    </>
  );
}

/** Takes the result of `useBackupImport` as its props. */
export function ImportSheet(backupImport) {
  const Content = backupImport.preview.status === 'valid' ? ImportConfirmation : ImportFailure;
  return (
    <Sheet title="Import a backup" onClose={backupImport.closePreview}>
      <Content {...backupImport} />
    </Sheet>
  );
}
