import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tones } from '../theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const CHEVRON = <Icon name="chevron-forward" size={18} color={colors.secondary} />;

/** A row of a `ListGroup`. A pressable row ends in a chevron unless `accessory` is set or null. */
export function ListRow({
  icon,
  title,
  subtitle,
  isDestructive,
  onPress,
  accessory = onPress && CHEVRON,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const destructiveColor = isDestructive ? tones.negative.foreground : undefined;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {icon && <Icon name={icon} size={22} color={destructiveColor ?? colors.link} />}
      <View style={styles.text}>
        <Text variant="rowTitle" color={destructiveColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
