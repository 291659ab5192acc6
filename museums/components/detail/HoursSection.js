import { StyleSheet, View } from 'react-native';
import { Button } from '../../../common/components/Button.js';
import { Panel } from '../../../common/components/Panel.js';
import { Text } from '../../../common/components/Text.js';
import { TextButton } from '../../../common/components/TextButton.js';
import { useNow } from '../../../common/hooks/useClock.js';
import { useExternalLinks } from '../../../common/hooks/useExternalLinks.js';
import { formatDate } from '../../../common/rules/format.js';
import { colors, sizes, spacing } from '../../../common/theme.js';
import { useOpenStatusText } from '../../hooks/useOpenStatusText.js';
import { describeLocalTime } from '../../rules/detailText.js';
import { getWeekSchedule } from '../../rules/hours.js';
import { OpenStatusLine } from '../OpenStatusLine.js';
import { IconNote } from './IconNote.js';
import { WeekTable } from './WeekTable.js';

function UnlistedHours({ museum: { hours, phone, website } }) {
  const { callPhone, openWebsite } = useExternalLinks();
  const subject = hours.length > 0 ? 'hours for this time of year' : "this museum's hours";
  return (
    <>
      <Text>{`Rotunda doesn't have ${subject}. Check with the museum before you go.`}</Text>
      {phone || website ? (
        <View style={styles.contactButtons}>
          {phone ? (
            <Button
              label="Call"
              aria-label="Call for hours"
              icon="call-outline"
              variant="secondary"
              style={styles.contactButton}
              onPress={() => callPhone(phone)}
            />
          ) : null}
          {website ? (
            <Button
              label="Website"
              aria-label="Website for hours"
              icon="globe-outline"
              variant="secondary"
              style={styles.contactButton}
              onPress={() => openWebsite(website)}
            />
          ) : null}
        </View>
      ) : null}
    </>
  );
}

function ListedHours({ museum, days, now }) {
  const { openWebsite } = useExternalLinks();
  const localTimeNote = describeLocalTime(museum, now);
  return (
    <>
      <WeekTable days={days} />
      {localTimeNote ? <IconNote icon="time-outline" text={localTimeNote} /> : null}
      <View style={styles.source}>
        <Text variant="secondary" style={styles.sourceDate}>
          {`Hours as of ${formatDate(museum.hoursUpdatedAt ?? museum.updatedAt)}`}
        </Text>
        {museum.hoursSourceUrl ? (
          <TextButton
            label="View source"
            role="link"
            onPress={() => openWebsite(museum.hoursSourceUrl)}
          />
        ) : null}
      </View>
    </>
  );
}

export function HoursSection({ museum }) {
  const now = useNow();
  const statusText = useOpenStatusText(museum);
  const days = getWeekSchedule(museum, now);
  return (
    <Panel title="Hours" accessory={<OpenStatusLine statusText={statusText} />}>
      {days.every(({ status }) => status === 'unknown') ? (
        <UnlistedHours museum={museum} />
      ) : (
        <ListedHours museum={museum} days={days} now={now} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  contactButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  contactButton: { flexGrow: 1, minWidth: '45%' },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  sourceDate: { flex: 1 },
});
