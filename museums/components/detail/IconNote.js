import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../common/components/Icon.js';
import { Text } from '../../../common/components/Text.js';
import { colors } from '../../../common/theme.js';

export function IconNote({ icon, text, color = colors.secondary }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
