import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';

/** A heading and a paragraph. It takes focus, so that a keyboard can scroll to it. */
const TextCard = ({ title, text }) => (
  <Card style={styles.card} tabIndex={0}>
    <AppText role="heading" variant="section">
      {title}
    </AppText>
    <AppText color="label">{text}</AppText>
  </Card>
);

export default TextCard;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
