import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { colors, sizes, spacing, tones } from '../../common/theme.js';
import { useStorageRecovery } from '../hooks/useStorageRecovery.js';

const { foreground } = tones.negative;

function RecoveryButtons({ notice }) {
  const { retryStorage, isRetrying, archiveStorage } = useStorageRecovery(notice);
  return (
    <View style={styles.buttons}>
      <Button label="Try again" isBusy={isRetrying} style={styles.button} onPress={retryStorage} />
      {notice.fault === 'unreadable' && (
        <Button
          label="Start over"
          variant="secondary"
          style={styles.button}
          onPress={archiveStorage}
        />
      )}
    </View>
  );
}

/** One line that expands to the explanation and next step for a notice of `getFaultNotices`. */
export function StorageFaultNotice({ notice }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.notice}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="alert-circle" color={foreground} />
        <Text variant="label" color={foreground} style={styles.title}>
          {notice.title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={foreground} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <Text variant="secondary" color={colors.body}>
            {notice.message}
          </Text>
          {notice.fault !== 'newerVersion' && <RecoveryButtons notice={notice} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  details: { gap: spacing.md, paddingBottom: spacing.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
