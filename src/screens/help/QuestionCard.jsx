import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../theme';

const QuestionCard = ({ title, text, isExpanded, onPress }) => (
  <Card style={styles.card}>
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.question}
    >
      <AppText
        color={isExpanded ? 'primary' : 'text'}
        style={styles.title}
        variant="strong"
      >
        {title}
      </AppText>
      <Icon
        color={colors.textSecondary}
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
      />
    </Touchable>
    {isExpanded && (
      <AppText color="label" style={styles.answer} variant="bodySmall">
        {text}
      </AppText>
    )}
  </Card>
);

export default QuestionCard;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  question: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  title: { flex: 1 },
  answer: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
