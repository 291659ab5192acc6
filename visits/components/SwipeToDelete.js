import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { colors, radii, spacing, tones } from '../../common/theme.js';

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

/** `children` is a function of the row's props: `onPress` and the screen reader's Delete action. */
export function SwipeToDelete({ onPress, onDelete, children }) {
  const [isSwiping, setIsSwiping] = useState(false);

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
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={(direction) => direction === SwipeDirection.LEFT && deleteRow()}
    >
      {children({
        onPress: () => !isSwiping && onPress(),
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: handleAccessibilityAction,
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 10, borderRadius: radii.card },
  // A pressed row is translucent, so it needs an opaque layer above the Delete background.
  foreground: { borderRadius: radii.card, backgroundColor: colors.background },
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
