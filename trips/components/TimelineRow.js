import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../common/theme.js';

/** A row whose optional `marker` sits on a vertical line that continues to the next row. */
export function TimelineRow({ marker, isLast, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <View aria-hidden style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  markerColumn: { alignItems: 'center', width: 30 },
  line: { flex: 1, width: 2, backgroundColor: colors.controlSelected },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
