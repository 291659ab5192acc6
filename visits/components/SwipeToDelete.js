import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { radii, spacing, tones } from '../../common/theme.js';

const DELETE_THRESHOLD = 110;
const DELETE_LABEL = 'Delete';
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: DELETE_LABEL }];

function renderDeleteBackground() {
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash-outline" color={tones.negative.foreground} />
      <Text variant="label" color={tones.negative.foreground}>
        {DELETE_LABEL}
      </Text>
    </View>
  );
}

/** `children` is a function of the props that give the row its screen reader Delete action. */
export function SwipeToDelete({ onDelete, children }) {
  function deleteRow() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onDelete();
  }

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === 'delete') deleteRow();
  }

  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpen={deleteRow}
    >
      {children({
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: handleAccessibilityAction,
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 10, borderRadius: radii.card },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    backgroundColor: tones.negative.border,
  },
});
