import { StyleSheet } from 'react-native';

import { useRelativeDate } from '../hooks/useRelativeDate';
import { spacing } from '../theme';
import AppText from './AppText';

/** The heading above a list's rows of one day. */
const DayHeading = ({ date, style }) => {
  const formatDay = useRelativeDate('movements.day');

  return (
    <AppText
      color="textSecondary"
      role="heading"
      style={[styles.heading, style]}
      variant="overline"
    >
      {formatDay(date)}
    </AppText>
  );
};

export default DayHeading;

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
});
