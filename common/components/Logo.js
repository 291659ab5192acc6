import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '../logoPath.js';
import { colors } from '../theme.js';

const VIEW_BOX = `0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`;

export function Logo({ size, color = colors.text, style }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} style={style} aria-hidden>
      <Path d={LOGO_PATH} fill={color} />
    </Svg>
  );
}
