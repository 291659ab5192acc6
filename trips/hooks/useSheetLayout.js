import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../common/theme.js';

export const HALF_INDEX = 1;
export const EXPANDED_INDEX = 2;
const HALF_HEIGHT_FRACTION = 0.47;
const ESTIMATED_HEIGHTS = { card: 150, header: 92 };
const HANDLE_HEIGHT = 21;

/**
 * Computes the results sheet's `snapPoints` and the `mapPadding` left by it and the endpoint card.
 * `measureHeight(name)` returns the `onLayout` handler of `screen`, `card` or the sheet's `header`.
 */
export function useSheetLayout(footerHeight) {
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const [heights, setHeights] = useState(ESTIMATED_HEIGHTS);
  const [sheetIndex, setSheetIndex] = useState(HALF_INDEX);
  const { screen = windowHeight - sizes.tabBar - insets.bottom, card, header } = heights;

  const snapPoints = useMemo(() => {
    const collapsedHeight = HANDLE_HEIGHT + header + footerHeight;
    const halfHeight = Math.min(screen * HALF_HEIGHT_FRACTION, screen - card - spacing.sm);
    return [
      Math.min(collapsedHeight, halfHeight - 1),
      halfHeight,
      screen - insets.top - spacing.xs,
    ].map((height) => Math.max(HANDLE_HEIGHT, Math.round(height)));
  }, [screen, card, header, footerHeight, insets.top]);

  function measureHeight(name) {
    return ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout, which must not move the sheet or the camera.
      if (layout.height > 0) setHeights((current) => ({ ...current, [name]: layout.height }));
    };
  }

  return {
    snapPoints,
    mapPadding: { top: card, bottom: snapPoints[sheetIndex === 0 ? 0 : HALF_INDEX] },
    isExpanded: sheetIndex === EXPANDED_INDEX,
    setSheetIndex,
    measureHeight,
  };
}
