import { StyleSheet } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { colors, tones } from '../../common/theme.js';

/** Shows `{ label, detail, tone }` from `describeOpenStatus`, after an optional `prefix`. */
export function OpenStatusLine({ prefix, statusText: { label, detail, tone } }) {
  const isEmphasized = tone !== 'neutral';
  const prefixText = prefix ? `${prefix} · ` : '';
  return (
    <Text variant="secondary" style={styles.line}>
      {prefixText}
      {isEmphasized && <Icon name="ellipse" size={10} color={tones[tone].foreground} />}
      {isEmphasized && '\u00A0'}
      <Text variant="secondary" style={isEmphasized && styles.emphasizedLabel}>
        {label}
      </Text>
      {detail}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  emphasizedLabel: { color: colors.body, fontWeight: '600' },
});
