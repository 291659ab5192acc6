import { StyleSheet, View } from 'react-native';
import { Text } from '../../../common/components/Text.js';
import { WEEKDAY_NAMES } from '../../../common/rules/calendar.js';
import { colors, spacing, tones } from '../../../common/theme.js';
import { getDayNote } from '../../rules/detailText.js';
import { describeDaySchedule } from '../../rules/hoursText.js';

function DayRow({ day }) {
  const isToday = day.dayOffset === 0;
  const dayName = isToday ? 'Today' : WEEKDAY_NAMES[day.weekday];
  const schedule = describeDaySchedule(day);
  const note = getDayNote(day);
  const textStyle = isToday ? styles.today : styles.otherDay;
  return (
    <View
      accessible
      role="listitem"
      aria-label={[dayName, schedule, note].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Text style={textStyle}>{dayName}</Text>
      <View style={styles.schedule}>
        <Text style={[textStyle, styles.scheduleText]}>{schedule}</Text>
        {note ? (
          <Text variant="secondary" color={tones.warning.foreground} style={styles.scheduleText}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** `days` is a result of `getWeekSchedule`. */
export function WeekTable({ days }) {
  return (
    <View role="list" style={styles.table}>
      {days.map((day) => (
        <DayRow key={day.date} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  schedule: { flexGrow: 1, flexShrink: 1 },
  scheduleText: { textAlign: 'right' },
  today: { color: colors.text, fontWeight: '700' },
  otherDay: { color: colors.secondary },
});
