import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getViewport } from '../rules/viewport.js';

/** Measures the map's frame. Until the first layout, the window's size is the estimate. */
export function useMapViewport(padding) {
  const windowSize = useWindowDimensions();
  const [frameSize, setFrameSize] = useState(null);
  const { width, height } = frameSize ?? windowSize;
  const { top, bottom, left, right } = padding ?? {};

  const viewport = useMemo(
    () => getViewport({ width, height }, { top, bottom, left, right }),
    [width, height, top, bottom, left, right],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports an empty frame, which has no zoom level.
    if (layout.width > 0 && layout.height > 0) setFrameSize(layout);
  }

  return { viewport, hasLayout: frameSize !== null, handleLayout };
}
