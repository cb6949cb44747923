import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

const Logo = ({ size, isOnDark = false }) => (
  <Svg
    aria-hidden
    fill="none"
    height={size}
    strokeLinecap="round"
    strokeWidth={4.5}
    viewBox="0 0 48 48"
    width={size}
  >
    <Path
      d="M37 12.5A17 17 0 1 0 37 35.5"
      stroke={isOnDark ? colors.textOnDark : colors.primary}
    />
    <Path d="M18 24q4-5 8 0t8 0t8 0" stroke={colors.accent} />
  </Svg>
);

export default Logo;
