import { StyleSheet, View } from 'react-native';
import { Panel } from '../../common/components/Panel.js';
import { Text } from '../../common/components/Text.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { getVisitTotals } from '../rules/visitHistory.js';

function Total({ count, singularLabel, pluralLabel = `${singularLabel}s` }) {
  const label = count === 1 ? singularLabel : pluralLabel;
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.total}>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {count.toLocaleString('en-US')}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function VisitTotals({ visits }) {
  const museums = useMuseums();
  const { museumCount, visitCount, regionCount, hasProvinces } = getVisitTotals(visits, museums);
  return (
    <Panel style={styles.panel}>
      <Total count={museumCount} singularLabel="Museum" />
      <Total count={visitCount} singularLabel="Visit" />
      {hasProvinces ? (
        <Total count={regionCount} singularLabel="Province" pluralLabel="States and provinces" />
      ) : (
        <Total count={regionCount} singularLabel="State" />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: 0, marginBottom: 10 },
  total: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
