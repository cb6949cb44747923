import { Feather } from '@react-native-vector-icons/feather/static';

import { colors } from '../theme';

/** Decorative: the text or control beside it carries the label. */
const Icon = ({ name, size = 20, color = colors.text }) => (
  <Feather aria-hidden color={color} name={name} size={size} />
);

export default Icon;
