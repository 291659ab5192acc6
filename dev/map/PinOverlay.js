import { Overlay } from 'pigeon-maps';
import { Touchable } from '../../common/components/Touchable.js';
import { sizes } from '../../common/theme.js';

const PIN_RADIUS = sizes.touchTarget / 2;

/** pigeon-maps reads the `anchor` prop and injects its position as `left` and `top`. */
export function PinOverlay({ pin, left, top, mapState }) {
  // Focusing a pin outside the frame would scroll the map's container.
  const isInFrame =
    Math.min(left, top, mapState.width - left, mapState.height - top) > -PIN_RADIUS / 2;
  if (!isInFrame) return null;

  return (
    <Overlay
      left={left - PIN_RADIUS}
      top={top - PIN_RADIUS}
      style={{ zIndex: pin.zIndex, pointerEvents: pin.onPress ? 'auto' : 'none' }}
    >
      {pin.onPress ? (
        <Touchable aria-label={pin.accessibilityLabel} onPress={pin.onPress}>
          {pin.element}
        </Touchable>
      ) : (
        pin.element
      )}
    </Overlay>
  );
}
