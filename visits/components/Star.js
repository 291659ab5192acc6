import Svg, { Path } from 'react-native-svg';
import { colors } from '../../common/theme.js';

const STAR_PATH = 'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6L2.5 9.5l6.6-.9z';

export function Star({ size, isFilled }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.star : 'none'}
        stroke={isFilled ? colors.star : colors.placeholder}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
