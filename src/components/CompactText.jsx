import { COMPACT_MAX_FONT_SCALE } from '../theme';
import AppText from './AppText';

/** Text in a slot that cannot grow, such as a header or a key: it scales less than body text. */
const CompactText = props => (
  <AppText
    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    testID="compact-text"
    {...props}
  />
);

export default CompactText;
