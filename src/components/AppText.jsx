import { Text } from 'react-native';

import { colors, getMaxFontScale, typography } from '../theme';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
    style={[
      typography[variant],
      { color: colors[color], textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default AppText;
